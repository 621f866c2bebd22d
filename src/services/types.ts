import type { components } from './schema';

export type Schemas = components['schemas'];

export type BrandPref = Schemas['BrandPref'];
export type CartHandoff = Schemas['CartHandoff'];
export type DiaryEntry = Schemas['DiaryEntry'];
export type Food = Schemas['Food'];
export type FridgeCategory = Schemas['FridgeCategoryEnum'];
export type FridgeItem = Schemas['FridgeItem'];
export type ImportJob = Schemas['ImportJob'];
export type Ingredient = Schemas['Ingredient'];
export type Meal = Schemas['MealEnum'];
export type PlanSlot = Schemas['PlanSlot'];
export type Platform = Schemas['PlatformEnum'];
export type Profile = Schemas['Profile'];
export type Recipe = Schemas['Recipe'];
export type Retailer = Schemas['RetailerEnum'];
export type Unit = Schemas['Unit'];
