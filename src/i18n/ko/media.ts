import type { media as english } from '../en/media';
import type { KoreanStrings } from '../types';

export const media: KoreanStrings<typeof english> = {
  scopeOff: {
    title: '사진과 음성 메모를 추가할 수 없어요',
    message: '회사에서 추가를 허용하지 않아요.',
  },
  denied: {
    camera: '카메라 권한이 없어요',
    photos: '사진 권한이 없어요',
    microphone: '마이크 권한이 없어요',
  },
  deleteMessage: '회사에서도 삭제되고 되돌릴 수 없어요.',
  photos: {
    title: '사진',
    camera: '카메라',
    library: '앨범',
    label: '사진 {{number}}',
    position: '사진 {{number}} / {{total}}',
    previous: '이전 사진',
    next: '다음 사진',
    delete: '사진 삭제',
    cameraHint: '찍은 사진은 이 방문지에 바로 저장돼요.',
    saved_other: '사진 {{count}}장을 저장했어요',
    finish: '완료',
    uploadFailed_other: '사진 {{numbers}} 업로드 실패',
  },
  clips: {
    title: '음성 메모',
    label: '음성 {{number}}',
    empty: '음성 메모가 없어요',
    record: '녹음',
    play: '음성 {{number}} 재생',
    pause: '음성 {{number}} 일시 정지',
    delete: '음성 {{number}} 삭제',
    progress: '음성 {{number}} 재생 위치',
    playbackFailed: '음성 메모를 재생하지 못했어요.',
  },
  deleteTitle: {
    photo: '이 사진을 삭제할까요?',
    voice: '이 음성 메모를 삭제할까요?',
  },
  recording: {
    label: '녹음 중',
    level: '마이크 음량',
    stop: '녹음 마치고 저장',
    startFailed:
      '마이크를 쓸 수 없어요. 통화 중이라면 마친 뒤 다시 시도하세요.',
    saveFailed: '음성 메모를 저장하지 못했어요. 다시 녹음해 주세요.',
    saved: {
      requested: '음성 메모를 저장했어요',
      interrupted: '녹음이 중단되어 여기까지 저장했어요.',
      limit: '최대 길이인 {{minutes}}분이 되어 저장했어요',
    },
  },
  upload: {
    queued: '업로드 대기 중',
    offline: '연결 대기 중',
    wifi: 'Wi-Fi 대기 중',
    uploading: '업로드 중',
    done: '업로드됨',
    remote: '다른 휴대폰에 있음',
    failed: '업로드 실패',
  },
  uploadError: {
    unreachable: '회사 서비스에 연결할 수 없어요. 자동으로 다시 시도해요.',
    media_not_allowed: '회사에서 업로드를 껐어요. 이 휴대폰에는 남아 있어요.',
    media_too_large:
      '파일이 너무 커서 올릴 수 없어요. 이 휴대폰에는 남아 있어요.',
    unsupported_media:
      '회사 서비스에서 읽을 수 없는 파일이에요. 이 휴대폰에는 남아 있어요.',
    other: '회사 서비스에서 받지 못했어요. 자동으로 다시 시도해요.',
  },
  retry: '재시도',
  retryUpload: '업로드 재시도',
  downloadError: {
    unreachable: '아직 이 휴대폰에 없어요. 연결되면 내려받을 수 있어요.',
    notUploaded: '이 파일을 만든 휴대폰에서 아직 올리지 않았어요.',
  },
  notDownloaded: '내려받지 못함',
  retryDownload: '내려받기 재시도',
};
