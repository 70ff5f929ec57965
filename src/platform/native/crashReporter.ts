import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../device';

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/** Keeps the type and the frames: a message can quote an address or a note. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.name = error.name;
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

export function createCrashReporter(): CrashReporter {
  // A build without Firebase's config file does not link the native module, and
  // must not load the package either.
  if (__DEV__ || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return { recordCrash() {} };
  }
  const {
    getCrashlytics,
    recordError,
  }: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');

  // `getCrashlytics` installs a global handler that uploads error messages.
  const reactNativeHandler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const handler = isFatal ? crashlyticsHandler : reactNativeHandler;
    handler(redactError(error), isFatal);
  });

  return { recordCrash: error => recordError(crashlytics, redactError(error)) };
}
