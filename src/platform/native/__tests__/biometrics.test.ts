import { isPinOrFingerprintSet } from 'react-native-device-info';
import { biometrics } from '../biometrics';

const mockSimplePrompt = jest.fn();
jest.mock('react-native-biometrics', () =>
  jest.fn(() => ({ simplePrompt: mockSimplePrompt })),
);
jest.mock('react-native-device-info', () => ({
  isPinOrFingerprintSet: jest.fn(async () => true),
}));

const prompt = { message: 'Unlock', cancelLabel: 'Cancel' };

it.each([
  [true, 'success'],
  [false, 'cancelled'],
])('maps success=%s to %s', async (success, expected) => {
  mockSimplePrompt.mockResolvedValue({ success });

  expect(await biometrics.authenticateUser(prompt)).toBe(expected);
});

it('reports a lockout as failed', async () => {
  mockSimplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticateUser(prompt)).toBe('failed');
});

it('is unavailable on a phone with no screen lock', async () => {
  jest.mocked(isPinOrFingerprintSet).mockResolvedValueOnce(false);

  expect(await biometrics.authenticateUser(prompt)).toBe('unavailable');
});
