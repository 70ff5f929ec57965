import type { settings as english } from '../en/settings';
import type { KoreanStrings } from '../types';

export const settings: KoreanStrings<typeof english> = {
  title: '설정',
  system: '자동',
  sections: { field: '현장 작업', display: '화면', about: '앱 정보' },
  navigationApp: {
    label: '내비게이션 앱',
    ask: '매번 선택',
    noneInstalled: '이 휴대폰에 설치된 내비게이션 앱이 없어요.',
  },
  uploadOnWifiOnly: {
    label: 'Wi-Fi에서만 업로드',
    hint: '사진과 음성 메모에만 적용돼요. 상태와 메모는 바로 보내요.',
  },
  theme: { label: '테마', light: '라이트', dark: '다크' },
  language: '언어',
  distanceUnit: { label: '거리 단위', km: '킬로미터', mi: '마일' },
  version: '버전',
  credits: {
    mapData: '지도, 주소, 도로',
    worldOutline: '세계 지도 윤곽',
    routing: '경로 계산',
    mapRenderer: '지도 표시',
    icons: '아이콘',
    typeface: '글꼴',
    openFailed: '페이지를 열지 못했어요.',
  },
};
