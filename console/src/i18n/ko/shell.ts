import type { KoreanStrings } from '../../../../src/i18n/types';
import type { shell as english } from '../en/shell';

export const shell: KoreanStrings<typeof english> = {
  navigation: {
    fieldWork: '현장 업무',
    administration: '관리',
  },
  account: '계정 메뉴',
  preferences: '언어 및 화면 모드',
  appearance: '화면 모드',
  colorSchemes: {
    auto: '시스템 설정',
    light: '라이트',
    dark: '다크',
  },
  language: '언어',
  signOut: '로그아웃',
  saved: '변경 사항을 저장했어요',
  todayAt: '오늘 {{time}}',
  loadFailed: '페이지를 불러오지 못했어요',
  refreshFailed: '새로 고치지 못했어요. 최신 정보가 아닐 수 있어요.',
  email: {
    label: '이메일',
    error: 'name@example.com 형식의 이메일 주소를 입력하세요.',
  },
  table: {
    actions: '관리',
    rowCount: '전체 {{count, number}}건',
    matchCount: '검색 결과 {{count, number}}건',
    noMatches: '검색 결과가 없어요.',
    nextPage: '다음 페이지',
    previousPage: '이전 페이지',
  },
  contract: {
    grace:
      '계약이 종료되었어요. {{date}}까지는 모든 기능을 쓸 수 있어요. 갱신하려면 Siteround 공급사에 문의하세요.',
    expired:
      '계약이 만료되어 휴대폰에서는 조회만 할 수 있어요. 갱신하려면 Siteround 공급사에 문의하세요.',
    suspended:
      '계약이 정지되어 휴대폰에서는 조회만 할 수 있어요. Siteround 공급사에 문의하세요.',
  },
  notFound: {
    pageTitle: '페이지를 찾을 수 없어요',
    title: '이 주소에는 페이지가 없어요',
    message: '주소가 잘못되었거나 오래된 링크일 수 있어요.',
    action: '홈으로 이동',
  },
  crash: {
    message: '저장한 내용은 그대로 있어요. 페이지를 새로 고쳐 계속하세요.',
    action: '새로 고침',
  },
};
