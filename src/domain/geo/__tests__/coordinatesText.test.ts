import { parseCoordinates } from '../coordinatesText';

it.each([
  ['60.1699, 24.9384', { lat: 60.1699, lng: 24.9384 }],
  [' -33.86 151.21 ', { lat: -33.86, lng: 151.21 }],
  ['126.978, 37.5665', null],
  ['91.0, 24.9', null],
  ['12, 14', null],
  ['Bulevardi 8', null],
])('parses "%s" as %j', (text, expectedCoordinates) => {
  expect(parseCoordinates(text)).toEqual(expectedCoordinates);
});
