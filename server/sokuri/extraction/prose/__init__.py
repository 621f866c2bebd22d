"""Ingredients and instructions in running text and speech."""
