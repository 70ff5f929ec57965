import type { KoreanStrings } from '../../../../src/i18n/types';
import type { linkCodes as english } from '../en/linkCodes';

export const linkCodes: KoreanStrings<typeof english> = {
  title: '연결 코드',
  description: '코드 하나로 구성원의 휴대폰 한 대를 연결해요.',
  create: '새 연결 코드',
  search: '구성원으로 검색',
  status: '상태',
  statuses: {
    active: '사용 가능',
    used: '사용됨',
    expired: '만료됨',
    revoked: '폐기됨',
  },
  created: '발급',
  expires: '만료',
  empty: {
    title: '연결 코드가 없어요',
    message:
      '구성원이 휴대폰에서 입력하거나 스캔할 코드를 발급하세요. 지난 코드는 30일 동안 표시돼요.',
    action: '연결 코드 발급',
  },
  form: {
    hint: '코드는 7일 안에 한 번만 사용할 수 있어요.',
    chooseMember: '구성원 선택',
    memberError: '코드를 받을 구성원을 선택하세요.',
    sendMail: '이메일로도 보내기',
    seatsFull:
      '모든 좌석을 사용 중이에요. 빈 좌석이 생겨야 휴대폰을 연결할 수 있어요.',
    submit: '코드 발급',
  },
  issued: {
    title: '{{name}} 님의 연결 코드',
    hint: '휴대폰 카메라로 스캔하거나 앱에 입력하세요. 이 코드는 다시 표시되지 않아요.',
    qrCode: '앱을 여는 QR 코드',
    expiry: '{{time}}까지 한 번 사용 가능',
    mailed: '{{email}} 주소로도 보내요',
    copy: '코드 복사',
    copied: '복사됨',
    copyFailed: '복사하지 못했어요. 코드를 선택해 직접 복사하세요.',
    done: '완료',
  },
  revoke: {
    action: '폐기',
    actionFor: '{{name}} 님의 코드 폐기',
    title: '이 코드를 폐기할까요?',
    message:
      '{{name}} 님이 휴대폰을 연결하려면 새 코드가 필요해요. 이미 연결된 휴대폰은 계속 쓸 수 있어요.',
    success: '코드를 폐기했어요',
  },
};
