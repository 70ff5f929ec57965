export const ACTIVITY_STORAGE_KEY = 'dev.activity';

/** Something that the app asked of the phone, which a browser cannot show. */
export interface Activity {
  id: string;
  kind:
    | 'openedUrl'
    | 'openedSettings'
    | 'copiedText'
    | 'sharedFile'
    | 'biometricPrompt'
    | 'haptic'
    | 'crash';
  detail: string;
}
