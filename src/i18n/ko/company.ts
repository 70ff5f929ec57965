import type { company as english } from '../en/company';
import type { KoreanStrings } from '../types';

export const company: KoreanStrings<typeof english> = {
  roles: { member: '현장 직원', admin: '관리자' },
  contract: {
    active: '계약 유효',
    grace: '유예 기간',
    expired: '계약 만료',
    suspended: '계약 정지',
  },
  seats: '사용 중인 좌석',
  seatCount: '{{seatsAllowed}}석 중 {{seatsUsed}}석',
  scope: {
    title: '회사에서 허용한 기능',
    import: '가져오기',
    export: '내보내기',
    share: '공유',
    media: '사진과 음성',
    maxStopsPerJob: '작업당 방문지 수',
    allowed: '허용됨',
    adminsOnly: '관리자만',
    denied: '허용 안 됨',
  },
  thisPhone: '이 휴대폰',
  linkedAs: '{{name}} 님으로 연결됨',
  unlink: {
    label: '연결 해제',
    title: '휴대폰 연결을 해제할까요?',
    message:
      '이 휴대폰의 작업, 사진, 음성 메모가 모두 지워져요. 이미 보낸 내용은 회사에 남아요. 다시 연결하려면 새 연결 코드가 필요해요.',
    offline:
      '지금은 오프라인이에요. 좌석을 비우려면 관리자에게 이 휴대폰 삭제를 요청하세요.',
    confirmUnsent: '그래도 연결 해제',
  },
};
