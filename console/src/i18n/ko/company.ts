import type { KoreanStrings } from '../../../../src/i18n/types';
import type { company as english } from '../en/company';

export const company: KoreanStrings<typeof english> = {
  title: '회사',
  description:
    '계약 정보와 모든 휴대폰에 적용되는 규칙이에요. 저장하면 바로 적용돼요.',
  contract: {
    lastDay: '계약 종료일: {{date}}',
    hint: '계약과 좌석 수는 Siteround 공급사가 설정해요.',
    states: {
      active: '계약 유효',
      grace: '유예 기간',
      expired: '계약 만료',
      suspended: '계약 정지',
    },
  },
  seats: {
    usage: '좌석 {{seatsAllowed}}개 중 {{seatsUsed}}개 사용',
    hint: '휴대폰을 여러 대 연결해도 구성원당 좌석은 하나예요.',
  },
  scopeTitle: '회사에서 허용하는 기능',
  planningTitle: '경로 계획',
  settings: {
    allowsImport: {
      label: '가져오기',
      hint: '스프레드시트, 붙여넣은 글, 사진에서 방문지를 추가하고 작업 파일을 열어요.',
    },
    allowsMedia: {
      label: '사진 및 음성',
      hint: '방문지에 사진과 음성 메모를 추가해요. 꺼도 기존 자료는 남아요.',
    },
    allowsShare: {
      label: '공유',
      hint: '관리자가 앱에서 동료에게 작업 사본을 보낼 수 있어요.',
    },
    exportAudience: {
      label: '내보내기',
      hint: '메모와 사진이 담긴 작업을 파일로 저장할 수 있는 사람이에요.',
    },
    maxStopsPerJob: {
      label: '작업당 방문지 수',
      hint: '작업 하나에 넣을 수 있는 최대 개수예요. 줄여도 기존 방문지는 남아요.',
    },
    travelTimeFactor: {
      label: '이동 시간 배율',
      hint: '교통 상황과 주차를 고려해 이동 시간에 곱해요. 1.3이면 10분이 13분이 돼요.',
    },
  },
  exportAudiences: {
    nobody: '허용 안 함',
    admins: '관리자만',
    everyone: '모두',
  },
  rangeError: '{{min}}~{{max, number}} 사이로 입력하세요.',
  unsavedChanges: '저장하지 않은 변경 사항이 있어요',
  save: '변경 사항 저장',
};
