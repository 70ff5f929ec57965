import type { access as english } from '../en/access';
import type { KoreanStrings } from '../types';

export const access: KoreanStrings<typeof english> = {
  grace: {
    title: '회사 계약 기간이 끝났어요',
    message: '며칠 동안은 계속 사용할 수 있어요. 관리자에게 알려 주세요.',
  },
  tour: {
    title: '예시 작업을 보고 있어요',
    message: '경로와 방문지를 열어 보세요. 연결하면 직접 계획할 수 있어요.',
  },
  readOnly: {
    unlinked: {
      title: '읽기 전용: 연결되지 않은 휴대폰이에요',
      message: '방문을 계획하고 기록하려면 연결 코드를 입력하세요.',
    },
    expired: {
      title: '읽기 전용: 계약이 만료되었어요',
      message: '작업은 계속 열어 볼 수 있어요. 관리자에게 갱신을 요청하세요.',
    },
    suspended: {
      title: '읽기 전용: 계약이 정지되었어요',
      message: '작업은 계속 열어 볼 수 있어요. 관리자에게 문의하세요.',
    },
  },
  denied: {
    read_only: '지금은 읽기 전용이라 저장하지 못했어요.',
    import: '회사에서 가져오기를 허용하지 않아요.',
    share: '작업을 공유할 권한이 없어요.',
    media: '회사에서 사진과 음성 메모를 허용하지 않아요.',
    stop_limit: '회사에서 허용하는 작업당 방문지 수를 넘었어요.',
  },
  conflictBanner: {
    title: '다른 곳에서도 바뀌었어요',
    message: '기록은 계속할 수 있어요.',
    action: '비교',
  },
};
