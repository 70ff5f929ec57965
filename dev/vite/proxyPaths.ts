// The preview server forwards these paths, so every request is same-origin.
export const API_PATH = '/api';
export const PANEL_API_PATH = '/panel-api';
