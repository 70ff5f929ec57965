import type { KoreanStrings } from '../../../../src/i18n/types';
import type { job as english } from '../en/job';

export const job: KoreanStrings<typeof english> = {
  title: '작업',
  backToBoard: '현황판으로 돌아가기',
  missingMessage: '삭제되었거나 링크가 잘못되었어요.',
  stops: '방문지',
  noStops: '아직 방문지가 없는 작업이에요.',
  arrived: '도착',
  dwell: '{{duration}} 체류',
  alsoReassigned: '다른 구성원에게도 배정됨',
  returned_other: '미완료 방문지 {{count}}곳을 남기고 반납된 작업이에요.',
  visitedAfterDeletion: '작업을 삭제한 뒤에 방문 기록이 도착했어요.',
  deletedFromPhone: '구성원이 휴대폰에서 삭제한 작업이에요.',
  photo: '{{name}} 사진 {{number}}',
  photoWaiting: '휴대폰에서 업로드를 기다리는 사진',
  previousPhoto: '이전 사진',
  nextPhoto: '다음 사진',
  clip: '{{name}} 음성 메모 {{number}}',
  clipWaiting: '음성 메모가 휴대폰에서 업로드를 기다리고 있어요.',
  download: {
    action: '다운로드',
    csv: '방문지 목록 (.csv)',
    csvHint: '상태, 시각, 메모를 엑셀에서 열어요',
    jobFile: '작업 파일 (.route-job)',
    jobFileHint: '보고서와 업로드된 사진, 음성 메모 포함',
  },
  reassign: {
    action: '재배정',
    title: '{{name}} 재배정',
    unfinished: '미완료 방문지만 ({{count}}곳)',
    all: '작업 전체를 처음부터 ({{count}}곳)',
    recipient: '새 담당자',
    recipientPlaceholder: '구성원 선택',
    hint: '방문지는 새 작업이 돼요. {{name}} 님이 기록한 방문은 아직 전송 전이어도 그대로 남아요.',
    done: '{{name}} 님에게 재배정했어요',
  },
  delete: {
    action: '작업 삭제',
    title: '{{name}} 작업을 삭제할까요?',
    message:
      '작업과 메모, 사진, 음성 메모가 현황판과 {{name}} 님의 휴대폰에서 사라져요. 휴대폰에 전송하지 않은 방문 기록이 있으면 도착할 때 작업이 현황판에 다시 표시돼요. 삭제는 되돌릴 수 없어요.',
    done: '작업을 삭제했어요',
  },
};
