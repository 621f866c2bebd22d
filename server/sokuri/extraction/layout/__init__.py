"""The structure of written text: which lines are headings, ingredient lists and steps."""
