import type { stop as english } from '../en/stop';
import type { KoreanStrings } from '../types';

export const stop: KoreanStrings<typeof english> = {
  title: '방문지 {{number}} / {{total}}',
  copyAddress: '주소 복사: {{address}}',
  backToRoute: '경로로 돌아가기',
  times: {
    estimatedArrival: '도착 · 예상',
    recordedArrival: '도착 · 기록',
    bypassed: '경로에서 제외됨',
  },
  status: {
    label: '상태',
    changedAt: '{{time}} {{status}}',
    addReason: '사유 추가',
    changeReason: '사유 변경',
  },
  withdrawn: {
    title: '동료에게 재배정되었어요',
    message:
      '방문하지 않아도 돼요. 이미 다녀왔다면 기록해 주세요. 회사로 전달돼요.',
  },
  archived: {
    title: '보관된 작업이에요',
    message: '수정하려면 보관함에서 복원하세요.',
  },
  missing: {
    title: '더 이상 없는 방문지예요',
    message: '이 휴대폰이나 회사에서 삭제되었어요.',
    copyNote: '메모 복사',
    noteCopied: '메모를 복사했어요',
  },
  entries: {
    title: '체류 시간과 메모',
    count: '{{used}} / {{max}}',
    add: '기록 추가',
    label: '기록 {{number}}',
    noNote: '메모 없음',
    empty: '아직 메모가 없어요',
    defaultDwell: '기본 체류 {{duration}}',
    total: '총 체류 {{duration}}',
    limitReached: '기록은 {{max}}개까지 남길 수 있어요',
    deleted: '기록을 삭제했어요',
  },
  editor: {
    newTitle: '새 기록',
    editTitle: '기록 수정',
    note: '메모',
    notePlaceholder: '확인하거나 처리한 내용을 적어 주세요',
    noteLength: '{{length, number}} / {{max, number}}자',
    noteTooLong:
      '메모는 {{max, number}}자까지예요. {{excess, number}}자를 줄이면 저장할 수 있어요.',
    dwell: '체류 시간',
    dwellHint: '이 방문지에 머무는 시간에 더해져요.',
    delete: '기록 삭제',
    limitMessage: '돌아가서 하나를 삭제하세요. 이 내용은 초안으로 남아요.',
  },
  draft: {
    label: '저장하지 않은 초안',
    discard: '버리기',
    discarded: '초안을 버렸어요',
    notStoredTitle: '초안을 보관하지 못했어요',
    notStoredMessage: '앱을 닫지 말고 휴대폰 공간을 비운 뒤 저장하세요.',
  },
  earlierNotes: {
    title: '이전 방문',
    showAll: '메모 {{total}}개 모두 보기',
  },
};
