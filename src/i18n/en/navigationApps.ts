export const navigationApps = {
  names: {
    apple: 'Apple Maps',
    google: 'Google Maps',
    waze: 'Waze',
    naver: 'Naver Map',
    kakao: 'Kakao Map',
    tmap: 'TMAP',
  },
  navigate: 'Navigate',
  chooserTitle: 'Navigate with',
  remember: 'Remember my choice',
  rememberHint: 'You can change it in Settings.',
  noAppTitle: 'No navigation app found',
  noAppMessage:
    'Install a navigation app for turn-by-turn guidance, or copy the address and paste it into any app.',
  copyAddress: 'Copy address',
  addressCopied: 'Address copied',
  openFailed: "{{app}} didn't open. Try another app or copy the address.",
};
