import 'react-native-gesture-handler/jestSetup';

// The sheet needs native layout and gestures, so the library ships this mock.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
