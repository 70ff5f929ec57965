import type { conflict as english } from '../en/conflict';
import type { KoreanStrings } from '../types';

export const conflict: KoreanStrings<typeof english> = {
  title: '사본 선택',
  safeTitle: '현장 기록은 사라지지 않아요',
  safeMessage:
    '계획과 양쪽에서 모두 바꾼 상태는 선택한 사본을 따라요. 다른 사본의 상태, 메모, 사진, 음성 메모는 그대로 옮겨 와요.',
  copies: { phone: '이 휴대폰 사본', company: '회사 사본' },
  keep: { phone: '이 휴대폰 사본 유지', company: '회사 사본 유지' },
  kept: {
    phone: '이 휴대폰 사본에 양쪽 기록을 모두 담았어요',
    company: '회사 사본에 양쪽 기록을 모두 담았어요',
  },
  changedBy: {
    self: '내가 수정',
    phone: '{{name}}에서 수정',
    console: '{{name}} 님이 수정',
  },
  stopsTitle: '서로 다른 방문지',
  order: '방문 순서',
  stopAspects: {
    membership: '작업에 포함',
    place: '장소',
    window: '방문 시간대',
    status: '상태',
    entries: '체류 시간과 메모',
    media: '사진과 음성',
  },
  yes: '예',
  no: '아니요',
  none: '없음',
  identical: '이제 두 사본이 같아요. 어느 쪽을 선택해도 돼요.',
  resolvedTitle: '선택할 사본이 없어요',
  resolvedMessage: '이 작업에는 더 이상 충돌이 없어요.',
};
