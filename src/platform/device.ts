export interface DeviceInfo {
  operatingSystem: 'android' | 'ios';
  applicationId: string;
  appVersion: string;
  getDeviceName(): Promise<string>;
}

export interface DeviceLocale {
  /** A BCP 47 tag, such as `ko-KR`. */
  languageTag: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'selection' | 'impact'): void;
}

export interface CrashReporter {
  /** Sends the error's type and stack frames, never its message. */
  recordCrash(error: Error): void;
}
