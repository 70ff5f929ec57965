import type { link as english } from '../en/link';
import type { KoreanStrings } from '../types';

export const link: KoreanStrings<typeof english> = {
  title: '회사에 연결하기',
  message: '관리자에게 받은 8자리 연결 코드를 입력하세요.',
  code: '연결 코드',
  deviceName: '기기 이름',
  deviceNameHint: '관리자에게 이 이름이 표시돼요.',
  submit: '이 휴대폰 연결',
  openTour: '먼저 둘러보기',
  alreadyLinked:
    '이미 연결된 휴대폰이에요. 다른 코드를 쓰려면 회사 탭에서 연결을 해제하세요.',
  codeError: '영문 A–Z와 숫자 2–9로 된 8자리를 모두 입력하세요.',
  errors: {
    invalid_code: '확인되지 않는 코드예요',
    expired_code:
      '만료되었거나 이미 사용한 코드예요. 관리자에게 새 코드를 요청하세요.',
    contract_inactive: '회사 계약이 유효하지 않아요. 관리자에게 문의하세요.',
    seat_limit: '회사의 좌석이 모두 사용 중이에요. 관리자에게 문의하세요.',
    rate_limited: '시도 횟수가 너무 많아요. 몇 분 뒤에 다시 시도해 주세요.',
    unexpected: '휴대폰을 연결하지 못했어요. 다시 시도해 주세요.',
  },
  relink: {
    title: '휴대폰 다시 연결하기',
    message:
      '{{company}} 연결이 만료되었거나 해제되었어요. 관리자에게 새 코드를 요청하세요.',
    savedTitle: '작업은 이 휴대폰에 남아 있어요',
    savedMessage: '{{name}} 님으로 연결하면 이어서 전송돼요.',
    openSavedJobs: '저장된 작업 열기',
  },
  savedJobs: {
    title: '저장된 작업',
    message: '연결 전까지 읽기 전용',
    action: '다시 연결',
  },
  otherMember: {
    title: '{{name}} 님의 작업을 지울까요?',
    message:
      '다른 사람의 코드예요. 이 코드로 연결하면 휴대폰에 있는 작업, 사진, 음성 메모가 모두 지워져요.',
    confirm: '지우고 연결',
  },
};
