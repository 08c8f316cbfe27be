export const speedTestStrings = {};
