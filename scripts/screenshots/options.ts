import { parseArgs } from 'node:util';
import { z } from 'zod';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [options]
  --filter PATTERN     regular expression for a story's id or file path
  --themes LIST        light, dark (default: light,dark)
  --width LIST         320, 390, 430 (default: 390)
  --language LIST      en, ko (default: en)
  --text-scale LIST    1, 1.5, 2 (default: 1)
  --url URL            reuse the Storybook at URL instead of starting one`;

export interface Variant {
  theme: string;
  width: '320' | '390' | '430';
  language: string;
  textScale: string;
}

interface ScreenshotOptions {
  outputDirectory: string;
  filter: RegExp;
  storybookUrl?: string;
  variants: Variant[];
}

function createListSchema<const Value extends string>(
  values: Value[],
): z.ZodType<Value[]> {
  return z.preprocess(
    list => String(list).split(','),
    z.array(z.literal(values)),
  );
}

const listsSchema = z.object({
  themes: createListSchema(['light', 'dark']),
  width: createListSchema(['320', '390', '430']),
  language: createListSchema(['en', 'ko']),
  'text-scale': createListSchema(['1', '1.5', '2']),
});

export function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      filter: { type: 'string', default: '' },
      themes: { type: 'string', default: 'light,dark' },
      width: { type: 'string', default: '390' },
      language: { type: 'string', default: 'en' },
      'text-scale': { type: 'string', default: '1' },
      url: { type: 'string' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const { data: lists, error } = listsSchema.safeParse(values);
  if (error) {
    throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  }
  return {
    outputDirectory: positionals[0],
    filter: new RegExp(values.filter, 'i'),
    storybookUrl: values.url,
    variants: lists.themes.flatMap(theme =>
      lists.width.flatMap(width =>
        lists.language.flatMap(language =>
          lists['text-scale'].map(textScale => ({
            theme,
            width,
            language,
            textScale,
          })),
        ),
      ),
    ),
  };
}
