import type { KoreanStrings } from '../../../../src/i18n/types';
import type { errors as english } from '../en/errors';

export const errors: KoreanStrings<typeof english> = {
  unknown: '문제가 발생했어요. 다시 시도하세요.',
  unreachable:
    'Siteround에 연결할 수 없어요. 네트워크를 확인하고 다시 시도하세요.',
  database_unavailable:
    'Siteround를 일시적으로 이용할 수 없어요. 잠시 후 다시 시도하세요.',
  queue_unavailable:
    '지금은 보낼 수 없어 아무것도 변경하지 않았어요. 잠시 후 다시 시도하세요.',
  unauthorized: '세션이 종료되었어요. 다시 로그인하세요.',
  invalid_request:
    '입력한 내용 중 사용할 수 없는 값이 있어요. 확인하고 다시 시도하세요.',
  invalid_credentials: '이메일 또는 비밀번호가 올바르지 않아요.',
  invalid_token: '만료되었거나 이미 사용한 링크예요.',
  rate_limited: '시도 횟수가 너무 많아요. 10분 후에 다시 시도하세요.',
  contract_inactive: '계약이 유효할 때만 할 수 있어요.',
  email_in_use: '다른 관리자가 이미 사용 중인 이메일 주소예요.',
  email_missing: '이메일 주소가 없는 구성원이에요.',
  last_admin:
    '관리자가 한 명 이상 필요해요. 다른 관리자를 초대하고 수락한 뒤에 다시 시도하세요.',
  invitation_not_needed: '더 이상 대기 중인 초대가 아니에요.',
  member_not_found: '이미 삭제된 구성원이에요.',
  device_not_found: '이미 연결이 해제된 기기예요.',
  link_code_used:
    '이미 휴대폰 연결에 사용된 코드예요. 기기 페이지에서 연결을 해제하세요.',
  job_not_found: '이미 삭제된 작업이에요.',
  recipient_not_found: '선택한 구성원이 삭제되었어요. 다시 선택하세요.',
  no_stops_to_reassign: '이미 처리했거나 재배정한 방문지예요.',
  export_not_allowed: '회사 설정에서 내보내기가 꺼져 있어요.',
  stop_limit: '회사에서 허용하는 작업당 방문지 수를 넘어요.',
  routing_unavailable:
    '지금은 도로 이동 시간을 가져올 수 없어요. 잠시 후 다시 시도하세요.',
  worker_unavailable:
    '경로 계산 서비스가 응답하지 않아요. 다시 시도하거나 Siteround 공급사에 문의하세요.',
  planning_failed:
    '경로를 계산하지 못했어요. 다시 시도하거나 Siteround 공급사에 문의하세요.',
  dispatch_not_found: '만료된 계획이에요. 이전 단계에서 다시 계산하세요.',
};
