import type { places as english } from '../en/places';
import type { KoreanStrings } from '../types';

export const places: KoreanStrings<typeof english> = {
  searchLabel: '주소 검색',
  placeholders: {
    start: '출발지 주소 또는 장소',
    end: '도착지 주소 또는 장소',
    stop: '주소, 장소 또는 좌표',
  },
  currentLocation: '현재 위치',
  locationDenied: '위치 권한이 꺼져 있어요',
  locationUnavailable:
    '현재 위치를 확인할 수 없어요. 실외에서 다시 시도해 주세요.',
  pickOnMap: '지도에서 선택',
  pinLabel: '지정한 위치',
  nearLabel: '{{place}} 근처',
  sections: {
    results: '검색 결과',
    suggestions: '혹시 이곳인가요',
    past: '이전 방문지',
    nearby: '주변 주소',
  },
  alreadyAdded: '추가됨',
  region: '검색 지역: {{region}}',
  offline: {
    title: '오프라인 상태예요',
    message: '이전 방문지, 지도 핀, 현재 위치 또는 좌표를 사용하세요.',
  },
  pin: {
    title: '핀 위치 지정',
    hint: '핀이 입구에 오도록 지도를 움직이세요.',
    confirm: '이 위치 사용',
  },
};
