import { hex as getContrastRatio } from 'wcag-contrast';
import { colorsByScheme, tones } from '../tokens';

const textColorPairs = [
  ['onSurface', 'background'],
  ['onSurface', 'surfaceElevated'],
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
    ['onPrimary', foreground],
    ['onSurfaceVariant', background],
  ]),
];

describe.each(Object.entries(colorsByScheme))('%s theme', (_scheme, colors) => {
  it.each(textColorPairs)(
    'gives %s on %s a contrast of 4.5',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
