export const settings = {
  title: 'Settings',
  system: 'Automatic',
  sections: { field: 'In the field', display: 'Display', about: 'About' },
  navigationApp: {
    label: 'Navigation app',
    ask: 'Ask every time',
    noneInstalled: 'No navigation app is installed on this phone.',
  },
  uploadOnWifiOnly: {
    label: 'Upload on Wi-Fi only',
    hint: 'Photos and voice clips wait for Wi-Fi. Statuses and notes never wait.',
  },
  theme: { label: 'Theme', light: 'Light', dark: 'Dark' },
  language: 'Language',
  distanceUnit: { label: 'Distances', km: 'Kilometres', mi: 'Miles' },
  version: 'Version',
  credits: {
    mapData: 'Maps, addresses and roads',
    worldOutline: 'World outline',
    routing: 'Route calculation',
    mapRenderer: 'Map display',
    icons: 'Icons',
    typeface: 'Typeface',
    openFailed: "That page couldn't be opened.",
  },
};
