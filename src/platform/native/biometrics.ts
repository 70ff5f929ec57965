import ReactNativeBiometrics from 'react-native-biometrics';
import { isPinOrFingerprintSet } from 'react-native-device-info';
import type { Biometrics } from '../biometrics';

export const biometrics: Biometrics = {
  async authenticateUser({ message, cancelLabel }) {
    try {
      // `isSensorAvailable` can be false on a phone that has only a passcode.
      if (!(await isPinOrFingerprintSet())) {
        return 'unavailable';
      }
      const authenticator = new ReactNativeBiometrics({
        allowDeviceCredentials: true,
      });
      const { success } = await authenticator.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
