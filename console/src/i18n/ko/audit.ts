import type { KoreanStrings } from '../../../../src/i18n/types';
import type { audit as english } from '../en/audit';

export const audit: KoreanStrings<typeof english> = {
  title: '감사 로그',
  description: '누가 무엇을 변경했는지 최신순으로 보여 줘요.',
  change: '변경 내용',
  actor: '변경한 사람',
  time: '시각',
  operator: 'Siteround 공급사',
  loadMore: '이전 기록 더 보기',
  empty: {
    title: '아직 변경 기록이 없어요',
    message:
      '구성원, 연결 코드, 기기, 회사 설정의 변경 내용이 여기에 기록돼요.',
  },
  actions: {
    company_created: '{{subject}} 생성',
    company_updated: '회사 설정 변경',
    member_added: '{{subject}} 님 추가',
    member_updated: '{{subject}} 님 정보 수정',
    member_removed: '{{subject}} 님 삭제',
    invitation_sent: '{{subject}} 님을 콘솔에 초대',
    password_set: '새 비밀번호 설정',
    link_code_created: '{{subject}} 님의 연결 코드 발급',
    link_code_revoked: '{{subject}} 님의 연결 코드 폐기',
    device_linked: '{{subject}} 연결',
    device_unlinked: '앱에서 {{subject}} 연결 해제',
    device_revoked: '콘솔에서 {{subject}} 연결 해제',
    jobs_dispatched: '{{subject}} 배차',
    job_reassigned: '{{subject}} 재배정',
    job_exported: '{{subject}} 다운로드',
    job_deleted: '{{subject}} 삭제',
  },
  fields: {
    member: '담당자',
    name: '이름',
    email: '이메일',
    role: '역할',
    seatsAllowed: '좌석 수',
    contractEndDate: '계약 종료일',
    isSuspended: '계약 정지',
  },
  values: {
    on: '켬',
    off: '끔',
    none: '없음',
  },
};
