import type { KoreanStrings } from '../../../../src/i18n/types';
import type { signIn as english } from '../en/signIn';

export const signIn: KoreanStrings<typeof english> = {
  title: '로그인',
  description:
    '회사 관리자용 콘솔이에요. 현장 구성원은 휴대폰 앱을 이용하세요.',
  password: '비밀번호',
  passwordError: '비밀번호를 입력하세요.',
  showPassword: '비밀번호 표시',
  submit: '로그인',
  forgotPassword: '비밀번호를 잊으셨나요?',
  back: '로그인으로 돌아가기',
};
