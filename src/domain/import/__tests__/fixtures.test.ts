import { createI18n } from '../../../i18n/createI18n';
import {
  createTemplateCsv,
  describeFileError,
} from '../../../i18n/importMessages';
import expectedByName from './fixtures/expected.json';
import { parseContent, parseFirstStop, readFixture } from './parseContent';

const { t } = createI18n('en');

it.each(Object.entries(expectedByName).filter(([, { error }]) => !error))(
  'parses %s',
  async (name, expected) => {
    expect(await parseContent(readFixture(name))).toEqual(expected);
  },
);

it.each([
  [
    'unterminated-quote.csv',
    /^Row 1 \(Bulevardi 8, Blue door\) has an unclosed quote/,
  ],
  ['windows-1252.csv', /encoding.*Save the file as CSV UTF-8/],
])('names the cause for refusing %s', async (name, expectedMessage) => {
  const message = await parseContent(readFixture(name)).catch(error =>
    describeFileError(t, error),
  );

  expect(message).toMatch(expectedMessage);
});

it.each(['en', 'ko'])(
  'maps every column of the %s template',
  async language => {
    const i18n = createI18n(language);

    expect(await parseFirstStop(createTemplateCsv(i18n.t))).toEqual({
      address: i18n.t('stopImport.template.address'),
      name: i18n.t('stopImport.template.name'),
      dwellMin: 15,
      windowStart: '09:00',
      windowEnd: '11:30',
      note: i18n.t('stopImport.template.note'),
    });
  },
);
