const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The iOS simulator shares the computer's loopback interface, and
// `npm run android` forwards the port from an emulator or a USB phone.
const DEBUG_API_URL = 'http://localhost:8000';
const UNWATCHED_DIRECTORIES = ['.data', 'android', 'ios', 'map', 'server'];

const configuredApiUrl = process.env.API_URL;
const apiUrl = (configuredApiUrl || DEBUG_API_URL).replace(/\/+$/, '');
// Metro's workers inherit the variable, and Babel inlines it into index.js.
process.env.API_URL = apiUrl;

function validateApiUrl({ dev }) {
  const protocols = dev ? ['http:', 'https:'] : ['https:'];
  if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
    throw new Error(
      `API_URL must be an ${protocols.join(' or ')} URL in a ` +
        `${dev ? 'debug' : 'release'} build, got ${configuredApiUrl || 'no value'}. ` +
        'See docs/native-builds.md.',
    );
  }
}

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // The transform cache does not otherwise depend on inlined variables.
  cacheVersion: apiUrl,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
  transformer: {
    getTransformOptions(entryPoints, options) {
      validateApiUrl(options);
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
      );
    },
  },
});
