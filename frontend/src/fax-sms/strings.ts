import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('fax-sms', {
  title: { en: 'Fax & SMS', ko: '팩스·문자' },
  fax: { en: 'Fax', ko: '팩스' },
  sms: { en: 'SMS', ko: '문자' },
  inbox: { en: 'Fax inbox', ko: '받은 팩스' },
  sent: { en: 'Sent', ko: '발송 내역' },
  ourNumber: { en: 'Your fax number: {{number}}', ko: '우리 회사 팩스 {{number}}' },
  sendFax: { en: 'Send a fax', ko: '팩스 보내기' },
  bulk: { en: 'Bulk send', ko: '대량 발송' },
  notSetUp: {
    en: 'Fax and SMS are not set up. Ask whoever runs this server to connect a carrier.',
    ko: '팩스·문자 발송 설정이 되어 있지 않습니다. 서버 운영자에게 통신사 연결을 요청해 주세요.',
  },
  'fax.notSetUp': {
    en: 'Fax sending and receiving is not set up. Ask whoever runs this server to connect a carrier.',
    ko: '팩스 송수신 설정이 되어 있지 않습니다. 서버 운영자에게 통신사 연결을 요청해 주세요.',
  },
  'sms.notSetUp': {
    en: 'SMS sending is not set up. Ask whoever runs this server to connect a carrier.',
    ko: '문자 발송 설정이 되어 있지 않습니다. 서버 운영자에게 통신사 연결을 요청해 주세요.',
  },

  noFaxes: { en: 'No faxes yet', ko: '받은 팩스가 없습니다' },
  noFaxesHint: {
    en: 'Faxes to your company’s number arrive here as PDFs.',
    ko: '회사 팩스 번호로 온 문서가 PDF로 여기에 쌓입니다.',
  },
  receivedFax: { en: 'Received fax', ko: '받은 팩스' },
  withheld: { en: 'Unknown sender', ko: '발신번호 없음' },
  pages: { en: '{{count}} pages', enOne: '1 page', ko: '{{count}}쪽' },

  noJobs: { en: 'Nothing sent yet', ko: '발송 내역이 없습니다' },
  noJobsHint: {
    en: 'What you send appears here, with the result for each recipient.',
    ko: '보낸 팩스와 문자의 결과를 받는 사람별로 확인할 수 있습니다.',
  },
  job: { en: 'Send results', ko: '발송 결과' },
  andOthers: { en: '{{name}} and {{count}} more', ko: '{{name}} 외 {{count}}곳' },
  'state.queued': { en: 'Queued', ko: '발송 대기' },
  'state.sending': { en: 'Sending', ko: '발송 중' },
  'state.done': { en: 'Done', ko: '발송 완료' },
  'state.failed': { en: 'Failed', ko: '발송 실패' },
  'state.stopped': { en: 'Stopped', ko: '발송 중지' },
  failedCount: { en: '{{count}} failed', ko: '실패 {{count}}' },
  noSuchResults: { en: 'No recipient has this status', ko: '해당하는 발송 결과가 없습니다' },
  total: { en: 'Total', ko: '전체' },
  pending: { en: 'Pending', ko: '대기' },
  delivered: { en: 'Delivered', ko: '성공' },
  failed: { en: 'Failed', ko: '실패' },
  'error.unknown_number': { en: 'The number is not in service', ko: '없는 번호입니다' },
  'error.busy': { en: 'The line was busy', ko: '통화 중이었습니다' },
  'error.no_answer': { en: 'There was no answer', ko: '응답이 없었습니다' },
  'error.refused': {
    en: 'The carrier or the recipient refused it',
    ko: '통신사 또는 받는 쪽에서 거부했습니다',
  },
  'error.unconfirmed': {
    en: 'Not confirmed. It may have arrived, so ask before sending again',
    ko: '결과를 확인하지 못했습니다. 다시 보내기 전에 받았는지 확인해 주세요',
  },
  'error.stopped': { en: 'Stopped before it was sent', ko: '발송을 중지하여 보내지 않았습니다' },
  'error.not_set_up': { en: 'Sending was not set up', ko: '발송 설정이 되어 있지 않았습니다' },

  faxNumber: { en: 'Fax number', ko: '받는 팩스 번호' },
  fromContacts: { en: 'Choose a contact', ko: '주소록에서 선택' },
  coverNote: { en: 'Cover note', ko: '표지 메모' },
  coverNoteHint: {
    en: 'A note adds a cover page with your company and name.',
    ko: '메모를 쓰면 회사명과 이름이 적힌 표지가 붙습니다.',
  },
  document: { en: 'PDF', ko: '보낼 문서(PDF)' },
  fromArchive: { en: 'From archive', ko: '문서함에서 선택' },
  scan: { en: 'Camera scan', ko: '카메라로 스캔' },

  channel: { en: 'Send as', ko: '발송 수단' },
  contacts: { en: 'Contacts and groups', ko: '주소록에서 선택' },
  numbers: { en: 'Numbers', ko: '번호 직접 입력' },
  numbersHint: {
    en: 'Type or paste them, on separate lines or with commas.',
    ko: '줄바꿈이나 쉼표로 구분해 입력하거나 붙여 넣으세요.',
  },
  recipients: { en: 'Recipients', ko: '받는 사람' },
  recipientCount: { en: '{{count}} recipients', enOne: '1 recipient', ko: '받는 사람 {{count}}명' },
  duplicates: {
    en: '{{count}} duplicates removed',
    enOne: '1 duplicate removed',
    ko: '중복 {{count}}건 제외',
  },
  invalid: {
    en: '{{count}} invalid numbers skipped: {{list}}',
    enOne: '1 invalid number skipped: {{list}}',
    ko: '잘못된 번호 {{count}}건 제외: {{list}}',
  },
  'sms.lacking': {
    en: '{{count}} skipped, with no mobile number: {{list}}',
    ko: '휴대폰 번호가 없는 {{count}}건 제외: {{list}}',
  },
  'fax.lacking': {
    en: '{{count}} skipped, with no fax number: {{list}}',
    ko: '팩스 번호가 없는 {{count}}건 제외: {{list}}',
  },
  message: { en: 'Message', ko: '문자 내용' },
  bytes: { en: '{{bytes}} / {{limit}} bytes', ko: '{{bytes}} / {{limit}}바이트' },
  short: { en: 'Short message', ko: '단문' },
  long: { en: 'Long message', ko: '장문' },
  confirmTitle: {
    en: 'Send to {{count}} recipients?',
    enOne: 'Send to 1 recipient?',
    ko: '{{count}}명에게 보낼까요?',
  },
  confirmText: {
    en: 'It starts at once, and what has gone out cannot be taken back.',
    ko: '바로 발송되며, 이미 발송된 건은 취소할 수 없습니다.',
  },
  sendNow: { en: 'Send now', ko: '지금 발송' },
  stop: { en: 'Stop sending', ko: '발송 중지' },
  stopTitle: { en: 'Stop sending?', ko: '발송을 중지할까요?' },
  stopText: {
    en: 'What the carrier already has still goes out.',
    ko: '통신사에 이미 접수된 건은 그대로 발송됩니다.',
  },
  stopped: {
    en: 'Stopped for {{count}} recipients',
    enOne: 'Stopped for 1 recipient',
    ko: '{{count}}건의 발송을 중지했습니다',
  },
  tooLateToStop: {
    en: 'Too late: the carrier already has them all',
    ko: '모두 통신사에 접수되어 중지할 수 없습니다',
  },
});
