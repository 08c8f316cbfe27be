export const setupStrings = {};
