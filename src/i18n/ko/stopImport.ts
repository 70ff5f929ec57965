import type { stopImport as english } from '../en/stopImport';
import type { KoreanStrings } from '../types';

export const stopImport: KoreanStrings<typeof english> = {
  title: '방문지 가져오기',
  rowCount_other: '{{count}}개 행',
  rowNumber: '{{rowNumber}}행',
  sources: { text: '붙여 넣은 내용', lines: '사진에서 읽음' },
  actions: {
    file: '파일 선택',
    fileHint: '엑셀(.xlsx), CSV, TSV',
    paste: '주소 붙여넣기',
    pasteHint: '메시지나 스프레드시트에서 복사한 내용',
    template: '양식 받기',
    templateHint: 'PC에서 채워 넣을 수 있는 파일',
  },
  locked: {
    title: '가져오기를 사용할 수 없어요',
    scope: '회사에서 가져오기를 꺼 두었어요.',
    readOnly: '지금은 읽기 전용이에요. 회사 탭에서 이유를 확인하세요.',
  },
  fields: {
    address: '주소',
    name: '이름',
    dwell: '체류 시간',
    windowStart: '시작 시간',
    windowEnd: '종료 시간',
    window: '방문 시간대',
    note: '메모',
    lat: '위도',
    lng: '경도',
  },
  template: {
    fileName: 'Siteround 방문지 양식.csv',
    address: '예시시 예시구 예시로 12',
    name: '예시 고객',
    note: '이 행을 지우고 입력하세요. 주소만 필수예요.',
  },
  refusedTitle: '가져올 수 없어요',
  unreadableFile: '파일을 읽지 못했어요. 다시 선택해 주세요.',
  fileErrors: {
    too_large: '파일이 최대 크기인 {{limitMb}}MB를 넘어요.',
    too_large_uncompressed: '압축을 풀면 최대 크기인 {{limitMb}}MB를 넘어요.',
    too_many_entries: '안에 든 파일이 최대 개수인 {{limit}}개를 넘어요.',
    too_many_rows: '목록이 최대 {{limit}}행을 넘어요. 나눠서 가져오세요.',
    too_many_columns:
      '목록이 최대 {{limit}}열을 넘어요. 필요 없는 열을 지워 주세요.',
    entry_too_large: '“{{name}}” 파일이 최대 크기인 {{limitMb}}MB를 넘어요.',
    unsafe_entry_name:
      '“{{name}}” 항목이 파일 바깥을 가리켜요. 보낸 사람에게 다시 내보내 달라고 요청하세요.',
    missing_entry:
      '“{{name}}” 파일이 빠져 있어요. 보낸 사람에게 다시 내보내 달라고 요청하세요.',
    unclosed_quote:
      '{{rowNumber}}행({{text}})의 큰따옴표가 닫히지 않았어요. 따옴표를 닫거나 지운 뒤 다시 시도하세요.',
    unsupported_version:
      '이 앱에서 읽을 수 없는 버전({{version}})의 작업 파일이에요. 앱을 업데이트하세요.',
    invalid_job:
      'job.json의 “{{path}}” 값이 없거나 올바르지 않아요. 보낸 사람에게 다시 내보내 달라고 요청하세요.',
    invalid_json:
      'job.json을 읽을 수 없어요. 보낸 사람에게 다시 내보내 달라고 요청하세요.',
    damaged: '파일이 손상되었거나 일부만 있어요. 다시 받아 주세요.',
    password_protected: '암호가 걸린 파일이에요. 암호 없이 저장해 주세요.',
    unsupported_workbook:
      '읽을 수 없는 형식의 문서예요. 암호 없는 .xlsx나 CSV UTF-8로 저장해 주세요.',
    unsupported_encoding:
      '파일의 인코딩이 UTF-8이나 CP949가 아니에요. CSV UTF-8로 저장한 뒤 다시 시도하세요.',
    no_rows: '방문지 행이 없어요. 엑셀 파일은 첫 번째 시트만 읽어요.',
    no_address_column:
      '주소 열을 찾지 못했어요. 첫 번째 시트의 열 이름을 “주소”로 바꿔 주세요.',
  },
  rowProblems: {
    extra_cells: '열보다 칸이 많아 값이 밀렸을 수 있어요',
    too_long: '{{field}} 항목이 {{limit}}자를 넘어요',
    invalid_dwell: '체류 시간(“{{value}}”)은 0~{{limit}}분의 정수여야 해요',
    invalid_time: '시간(“{{value}}”)이 분명하지 않아요. 14:30처럼 입력하세요',
    invalid_window:
      '시간대(“{{value}}”)가 분명하지 않아요. 09:00~11:00처럼 입력하세요',
    window_order: '종료 시간이 시작 시간보다 늦어야 해요({{value}})',
    invalid_coordinates: '위도와 경도(“{{value}}”)가 올바르지 않아요',
    swapped_coordinates: '위도와 경도(“{{value}}”)가 뒤바뀐 것 같아요',
  },
  lookupReasons: {
    multiple_matches: '“{{address}}”에 해당하는 곳이 여러 군데예요',
    near_match: '“{{address}}”에 정확히 맞는 주소가 없어요',
    locality_mismatch: '“{{address}}”의 지역이나 우편번호가 맞지 않아요',
    number_missing: '“{{address}}”에 건물 번호가 없어요',
    outside_region: '“{{address}}” 위치가 회사의 지역 밖이에요',
    number_not_found: '{{street}}에는 {{houseNumber}}번 건물이 없어요',
    invalid_coordinates:
      '“{{address}}” 좌표가 올바르지 않아요. 순서를 확인하세요',
    not_found: '“{{address}}” 주소를 찾지 못했어요',
    no_region:
      '회사에 주소 데이터가 없어 “{{address}}” 주소를 확인하지 못했어요',
    far_from_start:
      '{{address}} 위치가 출발지에서 너무 멀어요. 위도와 경도의 순서를 확인하세요',
    unreachable:
      '서비스에 연결되지 않아 “{{address}}” 주소를 확인하지 못했어요',
  },
  rowStatuses: {
    blank_address: '주소가 없어 건너뜀',
    total: '합계 행이라 건너뜀',
    discarded: '직접 건너뜀',
    pending: '확인 전',
    dropped: '방문지 수 한도 초과',
    added: '추가됨',
  },
  duplicates: {
    row: '{{number}}행과 중복일 수 있어요',
    stop: '이 작업의 {{number}}번 방문지와 중복일 수 있어요',
  },
  groups: {
    ready: '준비됨',
    check: '확인 필요',
    notFound: '못 찾음',
    skipped: '건너뜀',
  },
  preview: {
    checking: '주소 확인 중',
    paused_other: '{{count}}개 행을 아직 확인하지 않았어요',
    resume: '지금 확인',
    unreachableTitle: '회사 서비스에 연결할 수 없어요',
    unreachableMessage: '주소를 확인하려면 인터넷 연결이 필요해요.',
    dropped_other: '{{rowNumbers}}행은 추가되지 않아요',
    show: '보기',
    showAll: '전체 보기',
    added_other: '방문지 {{count}}곳 추가됨',
    skipped_other: '{{count}}개 행 건너뜀',
    remaining: '아래 행은 추가되지 않았어요.',
    add_other: '방문지 {{count}}곳 추가',
    nothingReady: '추가할 방문지가 없어요',
    discardRest: '나머지 버리기',
    done: '완료',
    skip: '건너뛰기',
    openEditor: '{{rowNumber}}행 수정',
    skipRow: '{{rowNumber}}행 건너뛰기',
    restoreRow: '{{rowNumber}}행 건너뛰기 실행 취소',
  },
  mapping: {
    title: '열 맞추기',
    matched_other: '{{count}}개 열 연결됨',
    unused: '사용 안 함: {{headers}}',
    change: '변경',
    hasHeader: '첫 행이 열 이름이에요',
    column: '{{number}}번째 열',
    ignore: '사용 안 함',
    needsAddress: '주소는 어느 열에 있나요?',
    hint: '시군구, 도로명, 건물 번호처럼 여러 열을 주소로 지정할 수 있어요.',
    apply: '이대로 적용',
  },
  editor: {
    original: '목록의 원래 내용',
    dwellHint: '분 단위예요. 비워 두면 작업의 기본값을 써요.',
    coordinatesHint: '핀은 이 좌표에 놓여요. 둘 다 지우면 주소로 찾아요.',
    save: '저장하고 확인',
    skip: '행 건너뛰기',
    addressRequired: '주소를 입력하세요.',
  },
  paste: {
    label: '주소 목록',
    hint: '한 줄에 주소 하나씩 쓰거나, 스프레드시트의 행을 붙여 넣으세요.',
    placeholder: '길게 눌러 붙여넣기',
    submit: '주소 확인',
  },
  scan: {
    title: '주소 스캔',
    introTitle: '사진에서 주소를 읽어요',
    introMessage:
      '인쇄된 목록을 찍거나 스크린샷을 고르세요. 글자는 이 휴대폰 안에서 읽어요.',
    takePhoto: '사진 찍기',
    choosePhoto: '사진 선택',
    cameraHint: '목록이 화면에 가득 차게 맞춰 주세요',
    cameraDenied: '카메라 권한이 꺼져 있어요',
    photosDenied: '사진 권한이 꺼져 있어요',
    reading: '글자를 읽는 중',
    noText: '사진에서 글자를 찾지 못했어요',
    failed: '사진을 읽지 못했어요',
    retryHint: '밝은 곳에서 더 가까이 찍어 보세요.',
    linesTitle: '주소인 줄을 고르세요',
    linesHint:
      '건물 번호가 원본과 같은지 확인하세요. 줄을 누르면 고칠 수 있어요.',
    lineText: '{{number}}번째 줄',
    morePhotos: '다음 장 추가',
    submit_other: '주소 {{count}}개 확인',
  },
  camera: {
    shutter: '촬영',
    flash: '플래시',
    unavailable:
      '카메라를 사용할 수 없어요. 다른 카메라 앱을 닫고 다시 시도하세요.',
    captureFailed: '사진을 찍지 못했어요. 다시 시도해 주세요.',
  },
};
