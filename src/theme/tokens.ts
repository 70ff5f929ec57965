export const lightColors = {
  primary: '#1344FF',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8EDFF',
  background: '#F1F3F5',
  surface: '#FFFFFF',
  surfaceElevated: '#FFFFFF',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#636B78',
  outlineVariant: '#E5E7EB',
  outline: '#D1D5DB',
  success: '#15803D',
  successContainer: '#ECFAF0',
  warning: '#B45309',
  warningContainer: '#FFF7E3',
  error: '#D11F1F',
  errorContainer: '#FEF2F2',
  shared: '#6D28D9',
  sharedContainer: '#F5F3FF',
  scrim: 'rgba(15, 18, 24, 0.5)',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
  switchThumb: '#FFFFFF',
  mapLand: '#EEF0F3',
  mapBuilding: '#E2E5EA',
  mapRoad: '#FFFFFF',
  mapPark: '#D3EBD0',
  mapWater: '#BBD9F7',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const darkColors: Colors = {
  primary: '#7C9BFF',
  onPrimary: '#0B1020',
  primaryContainer: '#1E2848',
  background: '#0F1218',
  surface: '#1A1E26',
  surfaceElevated: '#343C4B',
  onSurface: '#F2F4F7',
  onSurfaceVariant: '#9AA3B2',
  outlineVariant: '#2A303B',
  outline: '#3B4352',
  success: '#5AD38A',
  successContainer: '#14301F',
  warning: '#F5B455',
  warningContainer: '#35280F',
  error: '#FF8585',
  errorContainer: '#3A1A1A',
  shared: '#BCA2FF',
  sharedContainer: '#2A2148',
  scrim: 'rgba(0, 0, 0, 0.64)',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
  switchThumb: '#FFFFFF',
  mapLand: '#141820',
  mapBuilding: '#1C212B',
  mapRoad: '#2E3543',
  mapPark: '#16291F',
  mapWater: '#12263C',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** Foreground and background pairs for badges, banners and icon tiles. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'background' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  shared: { foreground: 'shared', background: 'sharedContainer' },
} as const;

export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontFamily: fonts.bold },
  headline: { fontSize: 22, lineHeight: 30, fontFamily: fonts.bold },
  title: { fontSize: 17, lineHeight: 24, fontFamily: fonts.bold },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  bodyLargeStrong: { fontSize: 16, lineHeight: 24, fontFamily: fonts.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fonts.regular },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontFamily: fonts.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  captionStrong: { fontSize: 13, lineHeight: 18, fontFamily: fonts.semibold },
  label: { fontSize: 12, lineHeight: 16, fontFamily: fonts.medium },
  labelStrong: { fontSize: 12, lineHeight: 16, fontFamily: fonts.semibold },
};

export type TextVariant = keyof typeof typography;

/** Limits the growth of text in bars that do not scroll. */
export const maxBarTextScale = 1.4;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  badge: 6,
  tile: 12,
  control: 14,
  card: 16,
  sheet: 20,
  full: 999,
};

export const sizes = {
  appBar: 56,
  button: 52,
  drivingButton: 56,
  touchTarget: 48,
};

/** CSS `box-shadow` value, for floating elements only. */
export const floatingShadow = '0 4px 14px rgba(15, 18, 24, 0.16)';

export const transitionDurationMs = 240;

export const doubleTapIntervalMs = 350;
