import type { KoreanStrings } from '../../../../src/i18n/types';
import type { forgotPassword as english } from '../en/forgotPassword';

export const forgotPassword: KoreanStrings<typeof english> = {
  title: '비밀번호 재설정',
  description:
    '로그인에 쓰는 이메일을 입력하면 새 비밀번호를 설정할 링크를 보내 드려요.',
  submit: '링크 보내기',
  sentTitle: '이메일을 확인하세요',
  sentMessage:
    '{{email}} 주소가 관리자 계정이라면 링크가 곧 도착해요. 링크는 1시간 동안 유효해요.',
};
