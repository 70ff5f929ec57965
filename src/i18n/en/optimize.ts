export const optimize = {};
