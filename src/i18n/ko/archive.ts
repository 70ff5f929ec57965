import type { archive as english } from '../en/archive';
import type { KoreanStrings } from '../types';

export const archive: KoreanStrings<typeof english> = {
  title: '보관함',
  listTitle: '보관한 작업',
  prompt: '보관함 잠금 해제',
  unlock: '잠금 해제',
  lock: '보관함 잠그기',
  lockedTitle: '보관함이 잠겨 있어요',
  lockMessages: {
    locked: '지문, 얼굴 인식 또는 휴대폰 암호로 열 수 있어요.',
    failed: '본인 확인에 실패했어요. 다시 시도해 주세요.',
    unavailable:
      '이 휴대폰에는 화면 잠금이 없어요. 휴대폰의 보안 설정에서 PIN이나 암호를 설정한 뒤 다시 시도하세요.',
  },
  emptyTitle: '보관한 작업이 없어요',
  emptyMessage: '작업 메뉴에서 보관을 선택하면 여기에 잠가 둘 수 있어요.',
  view: '작업 보기',
  restore: '복원',
  restoreHint: '작업 목록으로 되돌려요',
  restored: '“{{name}}” 작업을 복원했어요',
  exportHint: '파일로 공유해요',
};
