import { TurboModuleRegistry } from 'react-native';
import { createCrashReporter } from '../crashReporter';

const mockCrashlyticsHandler = jest.fn();
const mockRecordError = jest.fn();
const mockGetCrashlytics = jest.fn(() =>
  ErrorUtils.setGlobalHandler(mockCrashlyticsHandler),
);
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: mockGetCrashlytics,
  recordError: mockRecordError,
}));

const FRAME = '    at saveNote (address at index.android.bundle:1:2345)';
const REDACTED_ERROR = { message: 'TypeError', stack: `TypeError\n${FRAME}` };

function buildError() {
  const error = new TypeError('Kaivokatu 1\n  at the gate 09:30:00');
  error.stack = `TypeError: ${error.message}\n${FRAME}`;
  return error;
}

function getReportedText({ message, stack }: Error) {
  return { message, stack };
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, { __DEV__: false });
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
});

it('records the type and frames of an error without its message', () => {
  createCrashReporter().recordCrash(buildError());

  expect(getReportedText(mockRecordError.mock.lastCall[1])).toEqual(
    REDACTED_ERROR,
  );
});

it("removes the message before Crashlytics' global handler runs", () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(buildError(), true);

  expect(getReportedText(mockCrashlyticsHandler.mock.lastCall[0])).toEqual(
    REDACTED_ERROR,
  );
});

it('reports only the type of a thrown value that is not an Error', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()('Kaivokatu 1', true);

  expect(mockCrashlyticsHandler.mock.lastCall[0].message).toBe(
    'thrown value of type string',
  );
});

it('does not report an error that is not fatal', () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(buildError(), false);

  expect(mockCrashlyticsHandler).not.toHaveBeenCalled();
});

it('does not start Crashlytics in a build without Firebase', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);

  createCrashReporter().recordCrash(buildError());

  expect(mockGetCrashlytics).not.toHaveBeenCalled();
});
