export const sharingStrings = {};
