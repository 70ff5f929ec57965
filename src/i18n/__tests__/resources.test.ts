import { en } from '../en';
import { ko } from '../ko';

/** Returns "key: placeholder" for each placeholder outside singular forms. */
function listPlaceholders(strings, keyPrefix = '') {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${keyPrefix}${key}.`);
    }
    const placeholders = key.endsWith('_one') ? [] : value.match(/{{\w+/g);
    return (placeholders ?? []).map(name => `${keyPrefix}${key}: ${name}`);
  });
}

it('uses the same placeholders in Korean as in English', () => {
  expect(new Set(listPlaceholders(ko))).toEqual(new Set(listPlaceholders(en)));
});
