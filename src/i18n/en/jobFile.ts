export const jobFile = {};
