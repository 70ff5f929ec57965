import type { KoreanStrings } from '../../../../src/i18n/types';
import type { board as english } from '../en/board';

export const board: KoreanStrings<typeof english> = {
  title: '현황판',
  date: '날짜',
  today: '오늘',
  previousDay: '이전 날',
  nextDay: '다음 날',
  newDispatch: '새 배차',
  monthPattern: 'YYYY년 M월',
  calendar: {
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    previousYear: '이전 해',
    nextYear: '다음 해',
    previousDecade: '이전 10년',
    nextDecade: '다음 10년',
  },
  connection: {
    connecting: '연결 중',
    live: '실시간',
    reconnecting: '다시 연결하는 중이에요. 반영이 늦을 수 있어요.',
  },
  figures: {
    jobs: '작업',
    done: '완료한 방문지',
    late: '지연 방문지',
    missed: '실패·건너뜀',
    distance: '거리',
    duration: '소요 시간 · 예상',
    finish: '종료 · 예상',
  },
  map: {
    fit: '전체 경로 보기',
    focus: '{{name}} 님의 경로만 보기',
    unavailable: '이 브라우저에서는 지도를 표시할 수 없어요.',
  },
  progress: '처리한 방문지',
  doneCount: '{{stopCount}}곳 중 {{doneCount}}곳 완료',
  atStop: '방문 중: {{name}}',
  nextStop: '다음: {{name}}',
  departure: '{{time}} 출발',
  finish: '{{time}} 종료 · 예상',
  lastContact: '마지막 접속 {{time}}',
  noPhone: '연결된 휴대폰 없음',
  unfinished: '미완료',
  moreStops: '외 {{count}}곳',
  moveUnfinished_other: '미완료 방문지 {{count}}곳 옮기기',
  idleMembers: '이날 작업이 없는 구성원',
  empty: {
    title: '{{date}}에는 작업이 없어요',
    message:
      '작업을 배차하거나 구성원이 앱에서 작업을 만들면 여기에 바로 표시돼요.',
    action: '스프레드시트로 배차하기',
  },
};
