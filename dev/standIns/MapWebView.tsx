import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { parseMapEvent } from '../../src/domain/map/protocol';
import type { MapWebViewProps } from '../../src/platform/mapWebView';

/** Shows the same built page that the phone bundles, in an iframe. */
export function MapWebView({
  ref,
  accessibilityLabel,
  onMessage,
}: MapWebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [hasRendered, setHasRendered] = useState(false);

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source !== frameRef.current?.contentWindow) {
        return;
      }
      if (parseMapEvent(event.data)?.type === 'rendered') {
        setHasRendered(true);
      }
      onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      name="map"
      aria-busy={!hasRendered}
      title={accessibilityLabel}
      src="/map-page/index.html"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
