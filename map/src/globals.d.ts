/** The bundled tiles' extent, defined by scripts/buildMapPage.ts. */
declare const TILESET: {
  bounds: [west: number, south: number, east: number, north: number];
  minzoom: number;
  maxzoom: number;
};

interface Window {
  ReactNativeWebView?: { postMessage(message: string): void };
}
