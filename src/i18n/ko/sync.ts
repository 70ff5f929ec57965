import type { sync as english } from '../en/sync';
import type { KoreanStrings } from '../types';

export const sync: KoreanStrings<typeof english> = {
  status: {
    offline: '오프라인',
    unreachable: '연결 안 됨',
    syncing: '동기화 중',
    changesWaiting_other: '변경 {{count}}건 대기 중',
    syncedJustNow: '방금 동기화됨',
    syncedAt: '{{time}} 동기화됨',
    neverSynced: '아직 동기화 안 됨',
  },
  rejectedBanner: {
    title_other: '변경 {{count}}건이 반영되지 않았어요',
    action: '확인',
  },
};
