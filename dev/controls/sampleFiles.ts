const urlsByPath = import.meta.glob<string>(
  '../samples/*.{csv,tsv,xlsx,route-job}',
  { query: '?url&no-inline', import: 'default', eager: true },
);

export const SAMPLE_FILES = Object.entries(urlsByPath).map(([path, url]) => ({
  name: path.replace('../samples/', ''),
  url,
}));
