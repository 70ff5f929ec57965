import type { optimize as english } from '../en/optimize';
import type { KoreanStrings } from '../types';

export const optimize: KoreanStrings<typeof english> = {
  progress: {
    title: '경로 최적화 중',
    fetching: '도로 이동 시간을 가져오고 있어요…',
    searching: '가장 좋은 방문 순서를 찾고 있어요…',
  },
  offline: {
    title: '도로 정보 없이 최적화할까요?',
    message:
      '지금은 도로 이동 시간을 가져올 수 없어요. 현재 순서는 도로 기준이라, 직선거리로 다시 정하면 더 오래 걸릴 수 있어요.',
    confirm: '그래도 최적화',
    cancel: '현재 순서 유지',
  },
  jobChanged: '그사이 작업이 변경되어 순서를 그대로 두었어요.',
  undone: '이전 순서로 되돌렸어요',
  outcome: {
    reordered: '경로를 최적화했어요',
    unchanged: '더 나은 순서를 찾지 못했어요',
    locked: '순서는 그대로, 시간만 다시 계산했어요',
  },
  travelSource: {
    road: '도로 이동 시간 기준 예상치',
    mixed: '도로 이동 시간 기준 예상치, 일부 구간은 직선거리 기준',
    estimate: '직선거리 기준 예상치',
  },
  timeSaved: '줄어든 시간',
  timeAdded: '늘어난 시간',
  distanceSaved: '줄어든 거리',
  distanceAdded: '늘어난 거리',
  savedBadge: '{{amount}} 단축',
  optimizedBadge: '최적화됨',
  lateAvoided_other: '늦는 방문지가 {{count}}곳 줄었어요',
  noLateStops: '늦는 방문지가 없어요',
  lateStops_other: '방문지 {{count}}곳에 늦게 도착해요',
  lateAdvice: '더 일찍 출발하거나 체류 시간 또는 방문 시간대를 조정해 보세요.',
  showAllLateStops: '{{total}}곳 모두 보기',
};
