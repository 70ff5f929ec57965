import {
  type ReactElement,
  useImperativeHandle,
  useReducer,
  useRef,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MainBundlePath } from 'react-native-fs';
import { WebView } from 'react-native-webview';
import type { MapWebViewProps } from '../mapWebView';
import { formatFileUri } from './paths';

/** Returns where each native project bundles map/dist. */
function getMapDirectoryUri(): string {
  return Platform.OS === 'ios'
    ? formatFileUri(`${MainBundlePath}/dist/`)
    : 'file:///android_asset/map/';
}

export function MapWebView({
  ref,
  accessibilityLabel,
  onMessage,
}: MapWebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  // Android cannot reuse a WebView whose process has ended.
  const [webViewKey, remountWebView] = useReducer(key => key + 1, 0);
  const directoryUri = getMapDirectoryUri();

  useImperativeHandle(ref, () => ({
    // The library's `postMessage` dispatches on `document` on Android.
    postMessage(message) {
      const eventInit = JSON.stringify({ data: message });
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${eventInit})); true;`,
      );
    },
  }));

  return (
    <WebView
      key={webViewKey}
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={{ uri: `${directoryUri}index.html` }}
      // Any other URL, such as the attribution link, opens in the browser.
      originWhitelist={['file://*']}
      allowingReadAccessToURL={directoryUri}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // Android would otherwise scale the numbers out of their pins.
      textZoom={100}
      webviewDebuggingEnabled={__DEV__}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => remountWebView()}
      onRenderProcessGone={() => remountWebView()}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
