export const stopImport = {};
