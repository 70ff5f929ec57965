import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

// The provider runs again for each new Android activity, which has its own
// locale and launch URL.
AppRegistry.registerComponent(appName, () => {
  const platform = createNativePlatform();
  return function Root() {
    // Babel inlines API_URL; metro.config.js validates it.
    return <App platform={platform} apiUrl={process.env.API_URL} />;
  };
});
