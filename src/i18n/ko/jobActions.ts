import type { jobActions as english } from '../en/jobActions';
import type { KoreanStrings } from '../types';

export const jobActions: KoreanStrings<typeof english> = {
  editPlan: '작업 수정',
  viewPlan: '계획 보기',
  copy: {
    titles: { all: '작업 복제', unfinished: '방문지 이월' },
    all: '복제',
    unfinished: '미완료 방문지 이월',
    stopCount_other: '방문지 {{count}}곳을 새 작업에 담아요',
    explanation:
      '방문 시간대와 계획 메모는 복사돼요. 상태, 방문 메모, 사진, 음성은 이 작업에 남아요.',
  },
  share: {
    title: '동료에게 공유',
    explanation: '동료는 계획의 사본을 받아요. 이 작업은 그대로 남아요.',
    send: '사본 보내기',
    sent: '{{name}} 님에게 보내고 있어요',
    queued: '다시 연결되면 {{name}} 님에게 전달돼요',
    emptyTitle: '아직 동료가 없어요',
    emptyMessage: '회사 콘솔에서 추가한 구성원은 동기화 후 여기에 표시돼요.',
  },
  return: {
    label: '작업 반납',
    title: '“{{name}}” 작업을 반납할까요?',
    message:
      '작업은 보관함으로 옮겨지고, 회사에서 미완료 방문지를 확인할 수 있어요.',
    done: '작업을 반납했어요',
  },
  archive: { label: '보관함으로 이동', done: '작업을 보관함으로 옮겼어요' },
  delete: {
    title: '“{{name}}” 작업을 삭제할까요?',
    message:
      '방문지, 메모, 사진, 음성이 이 휴대폰에서 삭제되고 되돌릴 수 없어요.',
    unsentChanges_other:
      '변경 사항 {{count}}개가 아직 회사에 전달되지 않았어요.',
    unsentUploads_other: '아직 올리지 않은 사진과 음성 {{count}}개는 사라져요.',
    deleted: '작업을 삭제했어요',
  },
};
