/** `unavailable` means that the phone has no screen lock. */
export type AuthenticationResult =
  'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Shows the biometric prompt, with the device passcode as the fallback. */
  authenticateUser(prompt: {
    message: string;
    cancelLabel: string;
  }): Promise<AuthenticationResult>;
}
