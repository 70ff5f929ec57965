import { Linking } from 'react-native';
import { createLinks } from '../links';

const linking = jest.mocked(Linking);
const LINK_URL = 'siteround://link?code=ABCD2345';

it('reports a scheme as unknown when the query rejects', async () => {
  linking.canOpenURL.mockRejectedValueOnce(new Error('scheme is not declared'));

  expect(await createLinks().canOpenUrl('waze://')).toBe(false);
});

it('delivers the launch URL to the first remaining subscriber only', async () => {
  linking.getInitialURL.mockResolvedValue(LINK_URL);
  const links = createLinks();
  const listeners = [jest.fn(), jest.fn(), jest.fn()];

  const [unsubscribeFirst] = listeners.map(links.watchIncomingUrls);
  unsubscribeFirst();
  await Linking.getInitialURL();

  expect(listeners.map(listener => listener.mock.calls)).toEqual([
    [],
    [[LINK_URL]],
    [],
  ]);
});

it('ignores the URLs of opened files', () => {
  linking.getInitialURL.mockResolvedValue(null);
  const listener = jest.fn();
  createLinks().watchIncomingUrls(listener);
  const [, emitUrl] = linking.addEventListener.mock.lastCall!;

  emitUrl({ url: 'content://downloads/1' });
  emitUrl({ url: LINK_URL });

  expect(listener.mock.calls).toEqual([[LINK_URL]]);
});
