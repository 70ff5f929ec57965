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
    paused: '동기화 일시 중지',
    connected: '연결됨',
    upToDate: '최신 상태',
  },
  syncNow: '지금 동기화',
  lastSync: '마지막 동기화 {{time}}',
  result: {
    done: '회사와 동기화했어요',
    needsReview: '동기화했지만 확인이 필요한 변경이 있어요',
    offline: '오프라인이에요. 작업은 저장되어 있고 다시 연결되면 전송돼요.',
    failed: '동기화를 마치지 못했어요. 작업은 이 휴대폰에 저장되어 있어요.',
  },
  uploads: {
    waiting_other: '업로드 {{count}}건 대기 중',
    queued: '사진과 음성 메모',
    sending: '보내는 중',
    wifi: 'Wi-Fi 연결을 기다리는 중',
  },
  conflicts: {
    title_other: '작업 {{count}}건에 충돌이 있어요',
    hint: '작업을 열어 사본을 선택하세요',
  },
  unsent: {
    summary: '아직 보내지 않음:\n{{items}}',
    changes_other: '변경 {{count}}건',
    uploads_other: '업로드 {{count}}건',
    warning: '먼저 동기화하지 않으면 영구히 사라져요.',
  },
  rejected: {
    title: '반영되지 않은 변경',
    hint: '이유를 보고 다시 시도하거나 버리세요',
    explanation:
      '회사에 반영되지 않은 변경이에요. 결정할 때까지 이 휴대폰에 남아 있어요.',
    hiddenJob: '보관했거나 삭제한 작업',
    operations: {
      edit: '수정',
      share: '공유',
      return: '반납',
      delete: '삭제',
    },
    reasons: {
      share_not_allowed: '이제 작업을 공유할 권한이 없어요.',
      recipient_not_found: '그 동료는 더 이상 회사에 없어요.',
      job_not_found: '회사에 이 작업이 더 이상 없어요.',
      job_not_shared: '전달받은 작업만 반납할 수 있어요.',
      stop_limit: '회사에서 허용하는 방문지 수를 넘은 작업이에요.',
      entry_limit: '체류 시간과 메모가 5개를 넘는 방문지가 있어요.',
      invalid_change:
        '회사 서비스가 이 변경을 읽지 못했어요. 앱을 업데이트한 뒤 다시 시도해 주세요.',
      unknown:
        '회사 서비스가 이 변경을 거부했어요. 계속되면 관리자에게 알려 주세요.',
    },
    queued: '변경을 다시 보낼게요',
    discard: '버리기',
    discardTitle: '이 변경을 버릴까요?',
    discardMessage:
      '이 휴대폰의 작업이 회사 사본으로 바뀌어요. 되돌릴 수 없어요.',
    discardConfirm: '변경 버리기',
    emptyTitle: '확인할 변경이 없어요',
    emptyMessage: '회사에 반영되지 않은 변경이 여기에 표시돼요.',
  },
  rejectedBanner: {
    title_other: '변경 {{count}}건이 반영되지 않았어요',
    action: '확인',
  },
};
