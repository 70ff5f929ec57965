import type { KoreanStrings } from '../../../../src/i18n/types';
import type { members as english } from '../en/members';

export const members: KoreanStrings<typeof english> = {
  title: '구성원',
  description: '회사 구성원과 역할을 관리해요.',
  add: '구성원 추가',
  edit: '구성원 수정',
  search: '이름 또는 이메일로 검색',
  member: '구성원',
  role: '역할',
  roles: {
    member: '현장 구성원',
    admin: '관리자',
  },
  invited: '초대됨',
  noContact: '없음',
  linkCode: '연결 코드',
  linkCodeFor: '{{name}} 님의 연결 코드',
  actionsFor: '{{name}} 님 메뉴 더 보기',
  resendInvitation: '초대 다시 보내기',
  invitationSent: '{{email}} 주소로 초대를 보내요',
  empty: {
    title: '아직 다른 구성원이 없어요',
    message:
      '현장을 방문하는 직원을 추가하고 휴대폰에 입력할 연결 코드를 발급하세요.',
    action: '첫 구성원 추가',
  },
  form: {
    name: '이름',
    nameError: '이름을 {{max}}자 이내로 입력하세요.',
    roleHints: {
      member: '휴대폰 앱에서 방문을 계획하고 기록해요.',
      admin: '앱에서 작업을 공유하고 이 콘솔에도 로그인할 수 있어요.',
    },
    emailHints: {
      member: '선택 사항이에요. 연결 코드를 이메일로 보낼 때 사용해요.',
      admin: '로그인에 사용해요. 새 관리자에게는 이 주소로 초대를 보내요.',
    },
    demotionWarning: '저장하는 즉시 이 콘솔을 이용할 수 없게 돼요.',
    added: '{{name}} 님을 추가했어요',
  },
  remove: {
    action: '삭제',
    title: '{{name}} 님을 삭제할까요?',
    message:
      '휴대폰과 연결 코드를 즉시 쓸 수 없게 되고, 동기화하지 않은 변경 사항은 더 이상 보낼 수 없어요. 동기화한 작업은 회사에 남아요. 되돌릴 수 없어요.',
    success: '{{name}} 님을 삭제했어요',
  },
};
