import { exceedsLength, sanitizeText, truncateText } from '../text';

it.each([
  ['NUL', 'a\0b', 'a\ufffdb'],
  ['an unpaired high surrogate', 'a\ud83d', 'a\ufffd'],
  ['an unpaired low surrogate', 'a\ude00b', 'a\ufffdb'],
  ['no part of Hangul or an emoji', '김😀', '김😀'],
])('sanitizeText replaces %s', (_kind, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

it.each([
  ['a😀b', 'a😀'],
  ['😀😀😀', '😀😀'],
  ['김', '김'],
])('truncates %s to two code points as %s', (text, expected) => {
  expect(truncateText(text, 2)).toBe(expected);
});

it.each([
  ['😀😀', false],
  ['😀😀a', true],
])('reports whether %s exceeds two code points: %s', (text, expected) => {
  expect(exceedsLength(text, 2)).toBe(expected);
});
