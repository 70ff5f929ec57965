import type { KoreanStrings } from '../../../../src/i18n/types';
import type { devices as english } from '../en/devices';

export const devices: KoreanStrings<typeof english> = {
  title: '기기',
  description:
    '회사에 연결된 휴대폰이에요. 분실하거나 교체한 기기는 연결을 해제하세요.',
  search: '기기 또는 구성원으로 검색',
  device: '기기',
  linked: '연결',
  lastContact: '마지막 접속',
  empty: {
    title: '연결된 휴대폰이 없어요',
    message: '구성원이 앱에 연결 코드를 입력하면 여기에 표시돼요.',
    action: '연결 코드로 이동',
  },
  revoke: {
    action: '연결 해제',
    actionFor: '{{name}} 연결 해제',
    title: '{{name}} 연결을 해제할까요?',
    message:
      '동기화가 즉시 중단돼요. 휴대폰에 있는 작업은 계속 볼 수 있고, {{name}} 님이 새 코드로 다시 연결하면 대기 중인 변경 사항이 전송돼요.',
    success: '{{name}} 연결을 해제했어요',
  },
};
