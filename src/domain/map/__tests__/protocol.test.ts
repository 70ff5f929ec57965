import { parseMapCommand, parseMapEvent } from '../protocol';

it('parses an event', () => {
  const event = { type: 'pinPress', routeId: 'job-1', pinId: 'stop-1' };

  expect(parseMapEvent(JSON.stringify(event))).toEqual(event);
});

it.each([
  ['invalid JSON', '{"type"'],
  ['a value that is not a string', { type: 'fitRoutes' }],
  ['an unknown type', '{"type":"reload"}'],
  ['a missing field', '{"type":"setScene"}'],
  ['an invalid latitude', '{"type":"setCenter","center":{"lat":91,"lng":0}}'],
])('returns null for a command with %s', (_description, data) => {
  expect(parseMapCommand(data)).toBeNull();
});
