import { buildPlace } from '../../../../testing/builders';
import { getShortAddress } from '../shortAddress';

it.each([
  ['Bakery', 'Bulevardi 8, Helsinki', 'Bulevardi 8'],
  ['Bulevardi 8', 'Bulevardi 8, Helsinki', 'Helsinki'],
  ['Bulevardi 8, Helsinki', 'Bulevardi 8, Helsinki', ''],
  ['Gate', '60.17039, 24.9', '60.17039, 24.9'],
])('with the label "%s", shortens "%s" to "%s"', (label, address, expected) => {
  expect(getShortAddress(buildPlace({ label, address }))).toBe(expected);
});
