import { buildNavigationUrl, getNavigationAppIds } from '../navigationApps';

const CITY_HALL = {
  label: '시청 A&B #2',
  address: '서울특별시 중구 세종대로 110',
  lat: 37.5665,
  lng: 126.978,
};
const ENCODED_LABEL = '%EC%8B%9C%EC%B2%AD%20A%26B%20%232';

it.each([
  ['google', 'android', 'google.navigation:q=37.566500,126.978000&mode=d'],
  [
    'google',
    'ios',
    'comgooglemaps://?daddr=37.566500,126.978000&directionsmode=driving',
  ],
  ['apple', 'ios', 'maps://?daddr=37.566500,126.978000&dirflg=d'],
  ['waze', 'ios', 'waze://?ll=37.566500,126.978000&navigate=yes'],
  [
    'naver',
    'android',
    `nmap://navigation?dlat=37.566500&dlng=126.978000&dname=${ENCODED_LABEL}&appname=com.siteround.app`,
  ],
  ['kakao', 'android', 'kakaomap://route?ep=37.566500,126.978000&by=car'],
  [
    'tmap',
    'android',
    `tmap://route?goalname=${ENCODED_LABEL}&goalx=126.978000&goaly=37.566500`,
  ],
])('builds the %s URL on %s', (appId, operatingSystem, expectedUrl) => {
  const callingApp = { operatingSystem, applicationId: 'com.siteround.app' };

  expect(buildNavigationUrl(appId, CITY_HALL, callingApp)).toBe(expectedUrl);
});

it.each([
  ['Seoul', 37.5665, 126.978],
  ['Busan', 35.1587, 129.1604],
  ['Jeju', 33.2541, 126.5601],
  ['Ulleungdo', 37.4844, 130.9058],
])('lists the Korean apps first in %s', (_name, lat, lng) => {
  expect(getNavigationAppIds({ lat, lng })).toEqual([
    'naver',
    'kakao',
    'tmap',
    'apple',
    'google',
    'waze',
  ]);
});

it.each([
  ['Helsinki', 60.171, 24.941],
  ['Fukuoka', 33.5902, 130.4017],
  ['Tsushima', 34.6563, 129.4681],
])('hides the Korean apps in %s', (_name, lat, lng) => {
  const appIds = getNavigationAppIds({ lat, lng });

  expect(appIds).toEqual(['apple', 'google', 'waze']);
});
