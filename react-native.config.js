const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without its config file. A null entry turns
// autolinking off for that platform.
const unconfiguredPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_PATHS)
    .filter(
      ([, configPath]) => !fs.existsSync(path.join(__dirname, configPath)),
    )
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: unconfiguredPlatforms },
    '@react-native-firebase/crashlytics': { platforms: unconfiguredPlatforms },
  },
};
