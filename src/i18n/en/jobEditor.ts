export const jobEditor = {};
