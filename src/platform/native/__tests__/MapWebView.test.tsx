import { runInNewContext } from 'node:vm';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapWebViewHandle } from '../../mapWebView';
import { MapWebView } from '../MapWebView';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderMap() {
  const ref = createRef<MapWebViewHandle>();
  const dispatchEvent = jest.fn();
  const pageGlobals = {
    window: { dispatchEvent },
    MessageEvent: jest.fn((type, { data }) => ({ type, data })),
  };
  const createNodeMock = jest.fn(() => ({
    injectJavaScript: (script: string) => runInNewContext(script, pageGlobals),
  }));
  render(
    <MapWebView ref={ref} accessibilityLabel="Map" onMessage={jest.fn()} />,
    { createNodeMock },
  );
  return { ref, dispatchEvent };
}

it('delivers a message to the page as text', () => {
  const { ref, dispatchEvent } = renderMap();
  const message = '"}));</script>\n김';

  ref.current!.postMessage(message);

  expect(dispatchEvent).toHaveBeenCalledWith({
    type: 'message',
    data: message,
  });
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'replaces the WebView after %s',
  eventName => {
    renderMap();
    const webView = screen.getByLabelText('Map');

    fireEvent(webView, eventName);

    expect(screen.getByLabelText('Map') === webView).toBe(false);
  },
);
