import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { enforceAirplaneMode } from './browser/airplaneMode';
import {
  acquireInstanceLock,
  handleLifecycleCommands,
} from './browser/appLifecycle';
import { emulateBackButton } from './browser/backButton';
import { linkFromUrl } from './browser/linkFromUrl';
import { loadFonts } from './browser/loadFonts';
import { emulateTextScale } from './browser/textScale';
import { applyPendingReinstall } from './controls/reinstall';
import { switchStore } from './controls/stores';
import { TEXT_SCALE_BY_SIZE } from './controls/switches';
import { createBrowserPlatform } from './standIns/createBrowserPlatform';
import { API_PATH } from './vite/proxyPaths';

async function startApp(): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  container.className = 'instance-lock-notice';
  await acquireInstanceLock();
  container.className = 'phone-screen';

  enforceAirplaneMode(API_PATH);
  handleLifecycleCommands();
  emulateBackButton();
  const setTextScale = emulateTextScale();
  setTextScale(TEXT_SCALE_BY_SIZE[switchStore.getState().textSize]);

  await applyPendingReinstall();
  const [platform] = await Promise.all([createBrowserPlatform(), loadFonts()]);
  const apiUrl = window.location.origin + API_PATH;
  await linkFromUrl(platform, apiUrl).catch(reportError);
  window.phonePlatform = platform;
  createRoot(container).render(<App platform={platform} apiUrl={apiUrl} />);
}

void startApp();
