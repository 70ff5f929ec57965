import type { onboarding as english } from '../en/onboarding';
import type { KoreanStrings } from '../types';

export const onboarding: KoreanStrings<typeof english> = {
  skip: '건너뛰기',
  next: '다음',
  enterCode: '연결 코드 입력',
  progress: '{{total}}단계 중 {{number}}단계',
  pages: {
    linkCode: {
      title: '연결 코드로 시작해요',
      message:
        '관리자에게 받은 8자리 코드를 입력하면 비밀번호 없이 이 휴대폰이 회사에 연결돼요.',
      captionTitle: '회사에 연결됨',
      captionMessage: '내 작업이 이 휴대폰으로 와요',
    },
    permissions: {
      title: '필요한 권한만 허용해요',
      message:
        '위치, 카메라, 마이크는 모두 선택 사항이에요. 하나를 거부해도 나머지 기능은 그대로 쓸 수 있어요.',
      captionTitle: '선택은 언제나 내가',
      captionMessage: '처음 필요할 때만 물어봐요',
    },
    offline: {
      title: '신호가 없어도 괜찮아요',
      message:
        '오프라인에서도 경로를 짜고 방문을 기록하세요. 다시 연결되면 바로 사무실로 전송돼요.',
      captionTitle: '이 휴대폰에 저장됨',
      captionMessage: '온라인이 되면 전송돼요',
    },
  },
  tour: {
    title: '둘러보기',
    message: '저장하거나 보내지 않아요',
    todayJobName: '도심 시설 점검',
    tomorrowJobName: '후속 방문',
    notes: {
      extinguishers: '소화기 2대 점검 완료. 다음 정비는 6월 예정.',
      exitSign: '복도 비상구 유도등 램프 교체 필요.',
      sideDoor: '옆문에서 벨을 누르고 점장님을 찾을 것.',
    },
  },
};
