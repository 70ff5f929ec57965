import type { jobEditor as english } from '../en/jobEditor';
import type { KoreanStrings } from '../types';

export const jobEditor: KoreanStrings<typeof english> = {
  subtitle: '{{date}} · {{time}} 출발',
  editDetails: '이름, 날짜, 시각 수정',
  stops: '방문지',
  lockOrder: '순서 고정',
  addAddress: '주소 추가',
  import: '가져오기',
  scan: '스캔',
  map: '지도',
  empty: {
    message: '순서에 상관없이 방문할 곳을 추가하세요.',
  },
  reorder: {
    handle: '{{name}} 순서 변경',
    hint: '손잡이를 길게 누르면 끌어서 옮길 수 있어요.',
    first: '맨 앞으로',
    up: '위로',
    down: '아래로',
    last: '맨 뒤로',
  },
  remove: {
    label: '방문지 삭제',
    done: '{{name}} 방문지를 삭제했어요',
    title: '{{name}} 방문지를 삭제할까요?',
    warning: '메모, 사진, 음성도 함께 삭제되고 되돌릴 수 없어요.',
  },
  addStops: {
    added: '{{number}}번 방문지로 추가했어요',
    setWindow: '시간대 설정',
    done_other: '완료 · {{count}}곳',
    limitTitle: '방문지를 더 추가할 수 없어요',
  },
  stop: {
    name: '방문지 이름',
    address: '주소',
    movePin: '핀 옮기기',
    movePinHint: '핀이 다른 입구를 가리킬 때',
    windowStart: '시작',
    windowEnd: '마감',
    windowError: '마감 시각은 시작 시각보다 늦어야 해요.',
    openDetail: '체류 시간, 메모, 사진',
  },
};
