import type { jobs as english } from '../en/jobs';
import type { KoreanStrings } from '../types';

export const jobs: KoreanStrings<typeof english> = {
  newJob: '새 작업',
  importFile: '파일 가져오기',
  sections: { today: '오늘', upcoming: '예정', earlier: '지난 작업' },
  empty: {
    title: '아직 작업이 없어요',
    message: '방문할 주소를 추가하면 가장 빠른 순서를 찾아 드려요.',
    readOnlyMessage: '회사에서 받은 작업이 여기에 표시돼요.',
  },
  today: {
    progress_other: '{{count}}곳 중 {{doneCount}}곳 완료',
    finish: '{{time}} 종료 예상',
    actions: {
      draft: '이어서 계획하기',
      planned: '경로 열기',
      in_progress: '경로 계속하기',
      completed: '요약 보기',
    },
  },
  arrival: {
    message: '{{sender}} 님이 “{{name}}” 작업을 보냈어요',
    open: '열기',
  },
  search: {
    label: '작업 검색',
    placeholder: '작업, 방문지 또는 주소',
    idleTitle: '작업 찾기',
    idleMessage: '작업 이름이나 방문지의 이름, 주소로 검색하세요.',
    emptyTitle: '검색 결과가 없어요',
    emptyMessage: '검색어를 줄여 보세요. 보관한 작업은 검색되지 않아요.',
    match: '방문지: {{place}}',
  },
  form: {
    detailsTitle: '작업 정보',
    name: '작업 이름',
    defaultName: '{{date}} 방문',
    date: '날짜',
    departureTime: '출발 시각',
    start: '출발지',
    chooseStart: '출발지를 선택하세요',
    startError: '경로가 시작되는 곳을 선택하세요.',
    end: '도착지',
    endTitle: '경로가 어디에서 끝나나요?',
    endModes: {
      start: '출발지와 같음',
      place: '다른 주소',
      none: '도착지 없음',
    },
    defaultDwell: '기본 체류 시간',
    defaultDwellHint: '체류 시간을 따로 정하지 않은 방문지에 적용돼요.',
    create: '작업 만들기',
  },
};
