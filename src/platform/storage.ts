/** The Keychain on iOS, the Keystore on Android. */
export interface SecureStorage {
  readAccessToken(): Promise<string | null>;
  writeAccessToken(accessToken: string): Promise<void>;
  clearAccessToken(): Promise<void>;
}

/** Settings and flags. Company data belongs in the database. */
export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
