import type { Platform } from '../../src/platform/types';
import { createServices } from '../../src/services/createServices';

/** Links the phone before launch when the page's URL has `?linkCode=`. */
export async function linkFromUrl(
  platform: Platform,
  apiUrl: string,
): Promise<void> {
  const pageUrl = new URL(window.location.href);
  const code = pageUrl.searchParams.get('linkCode');
  if (!code) {
    return;
  }
  // A reload must not link a second time.
  pageUrl.searchParams.delete('linkCode');
  window.history.replaceState(null, '', pageUrl);

  const { account, settings } = await createServices(platform, apiUrl);
  settings.setState({ hasSeenGuide: true });
  await account.linkDevice({
    code,
    deviceName: await platform.device.getDeviceName(),
  });
}
