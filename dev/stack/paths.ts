import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
export const DEMO_EXTRACT_PATH = path.join(
  DEV_DIRECTORY,
  'data/helsinki.osm.pbf',
);
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const CLI_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/siteround');
