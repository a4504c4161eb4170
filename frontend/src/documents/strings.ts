import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('documents', {
  archive: { en: 'Archive', ko: '문서함' },
  document: { en: 'Document', ko: '문서' },
  searchLabel: { en: 'Title, number or words inside', ko: '제목, 문서번호, 본문 검색' },
  emptyTitle: { en: 'No documents yet', ko: '보관된 문서가 없습니다' },
  emptyHint: {
    en: 'What you register is kept for good, and found by any word in it.',
    ko: '등록한 문서는 영구 보존되고, 본문 속 단어로도 찾을 수 있습니다.',
  },
  chooseDocument: { en: 'Choose a document', ko: '문서 선택' },

  title: { en: 'Title', ko: '제목' },
  type: { en: 'Type', ko: '종류' },
  date: { en: 'Document date', ko: '문서 일자' },
  tag: { en: 'Tag', ko: '태그' },
  tags: { en: 'Tags', ko: '태그' },
  file: { en: 'Main file', ko: '본문 파일' },
  attachments: { en: 'Attachments', ko: '첨부파일' },
  number: { en: 'Number', ko: '문서번호' },
  intakeNumber: { en: 'Intake number', ko: '접수번호' },
  senderNumber: { en: "Sender's number", ko: '발신 문서번호' },
  registration: { en: 'Record', ko: '등록 정보' },
  registeredBy: { en: 'Registered', ko: '등록' },
  retention: { en: 'Retention', ko: '보존 기간' },
  permanent: { en: 'Permanent', ko: '영구' },
  restricted: { en: 'Restricted', ko: '열람 제한' },
  received: { en: 'Received', ko: '수신' },
  void: { en: 'Void', ko: '무효' },

  dates: { en: 'Date', ko: '기간' },
  from: { en: 'From', ko: '시작일' },
  to: { en: 'To', ko: '종료일' },
  year: { en: '{{year}}', ko: '{{year}}년' },
  apply: { en: 'Apply', ko: '적용' },
  datesReversed: { en: 'The end comes before the start', ko: '종료일이 시작일보다 빠릅니다' },
  clearFilters: { en: 'Clear filters', ko: '조건 지우기' },
  noTags: { en: 'No such tag is in use', ko: '해당하는 태그가 없습니다' },
  showTagged: { en: 'Show documents tagged {{tag}}', ko: '{{tag}} 태그가 붙은 문서 보기' },

  register: { en: 'Register', ko: '등록' },
  registerTitle: { en: 'Register a document', ko: '문서 등록' },
  registered: { en: 'Registered as {{number}}', ko: '문서번호 {{number}} 등록을 마쳤습니다' },
  permanentHint: {
    en: 'A registered document cannot be deleted. Changes become new versions.',
    ko: '등록한 문서는 삭제할 수 없고, 수정하면 새 버전으로 남습니다.',
  },
  scan: { en: 'Scan pages into one PDF', ko: '촬영해서 PDF로 만들기' },
  numberHint: {
    en: 'Leave it empty for the next number, or type the one on the paper. It cannot be changed later.',
    ko: '비워 두면 자동으로 부여합니다. 종이 문서의 번호를 적어도 되며, 등록 후에는 바꿀 수 없습니다.',
  },
  tagsPlaceholder: { en: 'Separate tags with commas', ko: '쉼표로 구분해 입력' },
  addTag: { en: 'Add the tag {{tag}}', ko: '{{tag}} 태그 추가' },
  alreadyIn: { en: 'This file is already in {{document}}', ko: '이미 보관된 파일입니다: {{document}}' },
  open: { en: 'Open', ko: '열기' },
  registerMany: { en: 'Register many files', ko: '여러 파일 한꺼번에 등록' },
  registerCount: {
    en: 'Register {{count}} documents',
    enOne: 'Register 1 document',
    ko: '문서 {{count}}건 등록',
  },
  batchHint: {
    en: 'Each file becomes a document, titled from its name.',
    ko: '파일마다 문서 한 건으로 등록하고, 파일 이름을 제목으로 씁니다.',
  },
  skipArchived: { en: 'Skip files that are already archived', ko: '이미 보관된 파일은 건너뛰기' },
  skipped: {
    en: 'Skipped {{name}}: it is already in {{document}}',
    ko: '{{name}} 파일은 이미 보관되어 있어 건너뛰었습니다: {{document}}',
  },

  readers: { en: 'Who may read', ko: '열람 범위' },
  changeReaders: { en: 'Change who may read', ko: '열람 범위 변경' },
  company: { en: 'The whole company', ko: '회사 전체' },
  chosenReaders: { en: 'Chosen people', ko: '부서·직원 지정' },
  departments: { en: 'Departments', ko: '부서' },
  departmentsHint: { en: 'A department includes those below it.', ko: '하위 부서도 포함됩니다.' },
  people: { en: 'People', ko: '직원' },
  authorAndAdmins: { en: 'The author and admins', ko: '등록자, 관리자' },
  handlersAndAdmins: { en: 'Document handlers and admins', ko: '문서 담당자, 관리자' },
  alwaysRead: { en: '{{who}} can always read it.', ko: '{{who}}는 항상 열람할 수 있습니다.' },
  privateSource: {
    en: 'This file comes from a private place, so it starts with you and the admins.',
    ko: '비공개 위치에서 가져온 파일이라 등록자와 관리자만 열람하도록 설정했습니다.',
  },

  read: { en: 'Read', ko: '문서 보기' },
  printOrExport: { en: 'Print or PDF', ko: '인쇄·PDF' },
  send: { en: 'Send', ko: '발송' },
  receivedFrom: { en: 'Received from {{name}}', ko: '{{name}}에서 받은 문서' },
  receivedHint: { en: 'See the note, or reply', ko: '전달 내용을 확인하거나 회신합니다' },
  sentTitle: { en: 'Sent to other organizations', ko: '발송 내역' },
  sentHint: { en: 'See who has opened it', ko: '수신 확인 현황을 봅니다' },

  pending: {
    en: 'Being read. Its contents will be searchable in a moment.',
    ko: '본문을 읽는 중입니다. 잠시 후 검색할 수 있습니다.',
  },
  none: {
    en: 'Its contents are not searchable: it is a scan, a picture or a format without readable text.',
    ko: '스캔본, 사진 또는 글자를 읽을 수 없는 형식이라 본문은 검색되지 않습니다.',
  },
  locked: {
    en: 'Its contents are not searchable: it is locked with a password.',
    ko: '암호가 걸린 파일이라 본문은 검색되지 않습니다.',
  },
  failed: {
    en: 'Its contents are not searchable: it is damaged, or too large to read.',
    ko: '파일이 손상되었거나 너무 커서 본문은 검색되지 않습니다.',
  },

  print: { en: 'Print', ko: '인쇄' },
  savePdf: { en: 'Save as PDF', ko: 'PDF 저장' },
  recordSheet: { en: 'Add a record sheet', ko: '문서 기록지 포함' },
  recordSheetHint: {
    en: 'A page with the number, details, version history and SHA-256.',
    ko: '문서번호, 등록 정보, 버전 이력, SHA-256을 담은 쪽을 덧붙입니다.',
  },
  printsText: {
    en: 'This format prints as text only. For its layout, download the file.',
    ko: '이 형식은 글자만 인쇄됩니다. 원래 서식이 필요하면 파일을 내려받으세요.',
  },
  printsSheet: {
    en: 'This file cannot be printed here, so you get the record sheet alone.',
    ko: '이 파일은 여기서 인쇄할 수 없어 문서 기록지만 나옵니다.',
  },
  printsVoid: {
    en: 'The record sheet comes first, to say that the document is void.',
    ko: '무효 문서임을 알리는 문서 기록지가 맨 앞에 붙습니다.',
  },

  markVoid: { en: 'Mark as void', ko: '무효 처리' },
  voidText: {
    en: 'It leaves search results and stays on record. This cannot be undone.',
    ko: '검색 결과에서 빠지고 기록으로만 남습니다. 되돌릴 수 없습니다.',
  },
  reason: { en: 'Reason', ko: '사유' },
  voidedBy: {
    en: 'Marked void by {{name}} on {{date}}: {{reason}}',
    ko: '{{date}} {{name}} 님이 무효 처리했습니다. 사유: {{reason}}',
  },

  editTitle: { en: 'Edit the document', ko: '문서 수정' },
  note: { en: 'What changed', ko: '변경 사유' },
  saveVersion: { en: 'Save version {{version}}', ko: '버전 {{version}} 저장' },
  versionSaved: { en: 'Version {{version}} saved', ko: '버전 {{version}} 저장을 마쳤습니다' },
  overtaken: {
    en: '{{name}} saved version {{version}} while you were editing. Your input is kept: check it and save again.',
    ko: '수정하는 동안 {{name}} 님이 새 버전(v{{version}})을 저장했습니다. 입력한 내용은 그대로 있으니 확인 후 다시 저장하세요.',
  },

  history: { en: 'Version history', ko: '버전 이력' },
  version: { en: 'Version {{version}}', ko: '버전 {{version}}' },
  current: { en: 'Current', ko: '현재' },
  firstVersion: { en: 'First registered', ko: '최초 등록' },
  restoredFrom: { en: 'Restored from version {{version}}', ko: '버전 {{version}} 복원' },
  details: { en: 'Details', ko: '자세히' },
  openVersion: { en: 'Open this version', ko: '이 버전 열기' },
  earlierVersion: {
    en: 'This is an earlier version. The current one is version {{version}}.',
    ko: '이전 버전입니다. 현재 버전은 {{version}}입니다.',
  },
  restore: { en: 'Restore', ko: '복원' },
  restoreTitle: { en: 'Restore version {{version}}?', ko: '버전 {{version}}의 내용으로 복원할까요?' },
  restoreText: {
    en: 'Its files and details become version {{version}}. Every version is kept.',
    ko: '파일과 정보가 새 버전(v{{version}})으로 저장되고, 기존 버전은 모두 남습니다.',
  },
  restored: { en: 'Restored as a new version', ko: '새 버전으로 복원했습니다' },
  added: { en: 'Added', ko: '추가' },
  removed: { en: 'Removed', ko: '삭제' },

  compare: { en: 'Compare text', ko: '본문 비교' },
  before: { en: 'Before', ko: '변경 전' },
  after: { en: 'After', ko: '변경 후' },
  placeCount: { en: '{{count}} places differ', enOne: '1 place differs', ko: '{{count}}곳이 달라졌습니다' },
  placesOmitted: { en: 'Only the first {{count}} are shown.', ko: '앞의 {{count}}곳만 표시합니다.' },
  sameText: { en: 'The text is the same', ko: '본문 내용이 같습니다' },
  stillReading: { en: 'The files are still being read', ko: '본문을 읽는 중입니다' },
  noTextToCompare: { en: 'One of the files has no readable text', ko: '글자를 읽을 수 없는 파일이 있습니다' },
  tooLargeToCompare: {
    en: 'The texts are too long or too different to compare',
    ko: '본문이 너무 길거나 차이가 커서 비교할 수 없습니다',
  },
  compareByEye: {
    en: 'Open each version from the history to see its pages.',
    ko: '버전 이력에서 각 버전을 열어 직접 확인할 수 있습니다.',
  },

  types: { en: 'Document types', ko: '문서 종류 관리' },
  typesLabel: { en: 'Types, one on each line', ko: '문서 종류 (한 줄에 하나씩)' },
  typesHint: {
    en: 'The form offers them in this order. Registered documents keep the type that they have.',
    ko: '등록 화면에 이 순서대로 나옵니다. 이미 등록된 문서의 종류는 바뀌지 않습니다.',
  },
});
