import { useComputedColorScheme } from '@mantine/core';
import {
  type ColorScheme,
  darkColors,
  lightColors,
} from '../../../src/theme/tokens';

/** No pure green or red: those mean done and late. Each contrasts with `onPrimary`. */
const ROUTE_COLORS: Record<ColorScheme, string>[] = [
  { light: lightColors.primary, dark: darkColors.primary },
  { light: '#A21CAF', dark: '#E98CF5' },
  { light: '#0E7490', dark: '#4FD1E8' },
  { light: '#B45309', dark: '#F5B455' },
  { light: '#5B21B6', dark: '#BCA2FF' },
  { light: '#BE185D', dark: '#FFA3CB' },
  { light: '#66710A', dark: '#CFDC5B' },
  { light: '#1E3A6E', dark: '#BBD4F5' },
  { light: '#6B4226', dark: '#D9AE8C' },
  { light: '#0B72D0', dark: '#5AB8FF' },
];

/** Returns a function from a member's index to its colour. Colours repeat after ten. */
export function useRouteColor(): (memberIndex: number) => string {
  const scheme = useComputedColorScheme();
  return memberIndex => ROUTE_COLORS[memberIndex % ROUTE_COLORS.length][scheme];
}
