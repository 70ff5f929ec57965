import { isPointInPolygon } from 'geolib';
import type { Coordinates, Place } from '../geo/types';

const GLOBAL_APP_IDS = ['apple', 'google', 'waze'] as const;
const KOREAN_APP_IDS = ['naver', 'kakao', 'tmap'] as const;

export const NAVIGATION_APP_IDS = [...GLOBAL_APP_IDS, ...KOREAN_APP_IDS];
export type NavigationAppId = (typeof NAVIGATION_APP_IDS)[number];

/** The app that opens the URL. */
interface CallingApp {
  operatingSystem: 'android' | 'ios';
  applicationId: string;
}

/** Encloses South Korea's islands, and excludes Tsushima and Kyushu. */
const KOREA_POLYGON: Coordinates[] = [
  { lat: 38.7, lng: 124.3 },
  { lat: 38.7, lng: 132.0 },
  { lat: 37.0, lng: 132.0 },
  { lat: 34.9, lng: 129.3 },
  { lat: 32.9, lng: 127.2 },
  { lat: 32.9, lng: 124.3 },
];

/** Returns the apps that can route to `destination`, in the chooser's order. */
export function getNavigationAppIds(
  destination: Coordinates,
): NavigationAppId[] {
  return isPointInPolygon(destination, KOREA_POLYGON)
    ? [...KOREAN_APP_IDS, ...GLOBAL_APP_IDS]
    : [...GLOBAL_APP_IDS];
}

/** The URL has no origin, so the app starts from the current position. */
export function buildNavigationUrl(
  appId: NavigationAppId,
  destination: Place,
  { operatingSystem, applicationId }: CallingApp,
): string {
  const lat = destination.lat.toFixed(6);
  const lng = destination.lng.toFixed(6);
  const label = encodeURIComponent(destination.label);
  switch (appId) {
    case 'apple':
      return `maps://?daddr=${lat},${lng}&dirflg=d`;
    case 'google':
      return operatingSystem === 'ios'
        ? `comgooglemaps://?daddr=${lat},${lng}&directionsmode=driving`
        : `google.navigation:q=${lat},${lng}&mode=d`;
    case 'waze':
      return `waze://?ll=${lat},${lng}&navigate=yes`;
    case 'naver':
      return `nmap://navigation?dlat=${lat}&dlng=${lng}&dname=${label}&appname=${encodeURIComponent(applicationId)}`;
    case 'kakao':
      return `kakaomap://route?ep=${lat},${lng}&by=car`;
    case 'tmap':
      return `tmap://route?goalname=${label}&goalx=${lng}&goaly=${lat}`;
  }
}
