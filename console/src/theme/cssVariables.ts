import type { CSSVariablesResolver } from '@mantine/core';
import {
  type Colors,
  darkColors,
  lightColors,
  tones,
} from '../../../src/theme/tokens';

function buildToneVariables(colors: Colors): string[][] {
  return Object.entries(tones).flatMap(([tone, colorNames]) => {
    const prefix = `--mantine-color-${tone}`;
    const foreground = colors[colorNames.foreground];
    const background = colors[colorNames.background];
    return [
      [`${prefix}-text`, foreground],
      [`${prefix}-filled`, foreground],
      [`${prefix}-filled-hover`, mixColors(foreground, colors.onSurface, 14)],
      [`${prefix}-light`, background],
      [`${prefix}-light-hover`, mixColors(background, foreground, 4)],
      [`${prefix}-light-color`, foreground],
    ];
  });
}

function mixColors(base: string, overlay: string, percent: number): string {
  return `color-mix(in srgb, ${base}, ${overlay} ${percent}%)`;
}

/** Exposes each colour token as `--color-NAME`, and maps Mantine's onto them. */
function buildColorVariables(colors: Colors): Record<string, string> {
  return {
    ...Object.fromEntries([
      ...Object.entries(colors).map(([name, value]) => [
        `--color-${name}`,
        value,
      ]),
      ...buildToneVariables(colors),
    ]),
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.onSurface,
    '--mantine-color-dimmed': colors.onSurfaceVariant,
    '--mantine-color-placeholder': colors.onSurfaceVariant,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-error': colors.error,
    '--mantine-color-default': colors.surface,
    '--mantine-color-default-hover': colors.background,
    '--mantine-color-default-color': colors.onSurface,
    '--mantine-color-default-border': colors.outline,
    '--mantine-color-disabled': colors.outlineVariant,
    '--mantine-color-disabled-color': colors.onSurfaceVariant,
    '--mantine-primary-color-contrast': colors.onPrimary,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildColorVariables(lightColors),
  dark: buildColorVariables(darkColors),
});
