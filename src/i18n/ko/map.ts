import type { map as english } from '../en/map';
import type { KoreanStrings } from '../types';
import { common } from './common';

export const map: KoreanStrings<typeof english> = {
  routeMap: '경로 지도',
  pickerMap: '핀을 놓을 지도',
  unavailable: '이 휴대폰에서는 지도를 표시할 수 없어요',
  labels: {
    estimate: common.estimateShort,
    late: '지연',
    start: '출발지',
    end: '도착지',
    position: '내 위치',
    outsideRegion: '이 지역은 상세 지도가 없어요',
    status: {
      pending: '대기',
      current: '현재 방문지',
      done: '완료',
      failed: '실패',
      skipped: '건너뜀',
    },
  },
};
