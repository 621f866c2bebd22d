export const fridge = {};
