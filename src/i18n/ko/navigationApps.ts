import type { navigationApps as english } from '../en/navigationApps';
import type { KoreanStrings } from '../types';

export const navigationApps: KoreanStrings<typeof english> = {
  names: {
    apple: 'Apple 지도',
    google: 'Google 지도',
    waze: 'Waze',
    naver: '네이버 지도',
    kakao: '카카오맵',
    tmap: '티맵',
  },
  navigate: '길안내',
  chooserTitle: '길안내 앱 선택',
  remember: '선택한 앱 기억하기',
  rememberHint: '설정에서 바꿀 수 있어요.',
  noAppTitle: '설치된 길안내 앱이 없어요',
  noAppMessage:
    '길안내 앱을 설치하거나, 주소를 복사해 다른 앱에 붙여 넣으세요.',
  copyAddress: '주소 복사',
  addressCopied: '주소를 복사했어요',
  openFailed:
    '{{app}} 앱을 열지 못했어요. 다른 앱을 고르거나 주소를 복사하세요.',
};
