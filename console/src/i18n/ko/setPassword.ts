import type { KoreanStrings } from '../../../../src/i18n/types';
import type { setPassword as english } from '../en/setPassword';

export const setPassword: KoreanStrings<typeof english> = {
  invitation: {
    title: 'Siteround에 오신 것을 환영해요',
    description:
      '{{companyName}}의 관리자로 초대되었어요. 비밀번호를 설정하고 시작하세요.',
    submit: '초대 수락',
  },
  reset: {
    title: '새 비밀번호 설정',
    description:
      '다른 모든 브라우저에서는 {{companyName}} 콘솔에서 로그아웃돼요.',
    submit: '저장하고 로그인',
  },
  newPassword: '새 비밀번호',
  lengthRule: '{{min}}자 이상 입력하세요.',
  expired: {
    title: '새 링크가 필요해요',
    action: '새 링크 요청',
  },
};
