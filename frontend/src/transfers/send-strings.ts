import { defineStrings } from '@/src/i18n';

export const { useStrings: useSendStrings } = defineStrings('transfer-send', {
  document: { en: 'Document', ko: '문서' },
  documentHint: { en: 'From the archive.', ko: '문서함에서 고릅니다.' },
  registerNew: { en: 'Register a new document', ko: '새 문서 등록' },
  mayNotSend: {
    en: 'Only its author, managers, admins and document handlers can send this document',
    ko: '이 문서는 등록자, 부서장, 관리자, 문서 담당자만 발송할 수 있습니다',
  },
  version: { en: 'Version', ko: '버전' },
  versionNumber: { en: 'Version {{version}}', ko: '버전 {{version}}' },
  latest: { en: 'Latest (version {{version}})', ko: '최신 (버전 {{version}})' },
  recipients: { en: 'Recipients', ko: '수신처' },
  recipientsHint: {
    en: 'From your communities, past correspondents, contacts and groups.',
    ko: '커뮤니티, 문서를 주고받은 조직, 주소록, 그룹에서 고릅니다.',
  },
  typed: { en: 'Organization codes or e-mail addresses', ko: '조직 코드 또는 이메일 직접 입력' },
  typedHint: {
    en: 'Separate them with commas or lines. A document can go to 1,000 recipients.',
    ko: '쉼표나 줄바꿈으로 구분하세요. 한 번에 1,000곳까지 보낼 수 있습니다.',
  },
  note: { en: 'Note (optional)', ko: '전달 메모 (선택)' },
  openBy: { en: 'Open by (optional)', ko: '열람 기한 (선택)' },
  openByHint: {
    en: 'Those who have not opened it are reminded on the morning of the day before.',
    ko: '기한 전날 아침에 미열람 수신처로 자동 재알림이 나갑니다.',
  },
  wholeCommunity: { en: 'Every organization in this community', ko: '커뮤니티의 모든 조직' },
  fellowOrg: { en: 'Organization in your community', ko: '커뮤니티 소속 조직' },
  pastOrg: { en: 'Past correspondent', ko: '문서를 주고받은 조직' },
  sameRecipients: { en: 'Earlier recipients ({{count}})', ko: '기존 수신처 {{count}}곳' },
  except: { en: 'Leave out this time (optional)', ko: '기존 수신처 중 제외할 곳 (선택)' },
  corrects: {
    en: 'This replaces “{{title}}”. Receipts start again from zero.',
    ko: '‘{{title}}’ 발송을 대체하며, 수신 확인을 처음부터 다시 받습니다.',
  },
  sentBefore: {
    en: 'Version {{version}} was sent earlier. Only a correction replaces it.',
    ko: '버전 {{version}} 발송 내역이 있습니다. 대체하려면 정정으로 보내세요.',
  },
  othersStand: {
    en: 'An earlier version also went out in {{count}} other transfers. Correct each of them too.',
    enOne: 'An earlier version also went out in another transfer. Correct that one too.',
    ko: '이전 버전을 따로 발송한 내역이 {{count}}건 더 있습니다. 해당 발송도 정정해 주세요.',
  },
  recalledLeftOut: {
    en: 'It was recalled from {{count}} recipients. They get the correction only if you add them.',
    enOne: 'It was recalled from 1 recipient, who gets the correction only if you add them.',
    ko: '회수한 {{count}}곳은 기존 수신처에서 빠져 있습니다. 정정 문서가 필요한 곳은 다시 추가하세요.',
  },
  correctIt: { en: 'Correct it', ko: '정정 발송' },
  unchanged: { en: 'This is the version that was already sent.', ko: '이미 발송한 것과 같은 버전입니다.' },
  editDocument: { en: 'Open the document', ko: '문서 열기' },
  answers: {
    en: 'A reply to “{{title}}”. It goes to {{name}}.',
    ko: '‘{{title}}’에 대한 회신입니다. 수신: {{name}}',
  },
  review: { en: 'Review and send', ko: '확인 후 발송' },
  confirmTitle: {
    en: 'Send to {{count}} recipients?',
    enOne: 'Send to 1 recipient?',
    ko: '{{count}}곳에 발송할까요?',
  },
  confirmText: {
    en: 'It can be recalled only from those who have not opened it.',
    ko: '발송 후에는 열람하지 않은 수신처에서만 회수할 수 있습니다.',
  },
  send: { en: 'Send', ko: '발송' },
  notLatest: { en: 'Version {{version}} is newer', ko: '최신은 버전 {{version}}입니다' },
  merged: {
    en: '{{count}} repeats were merged.',
    enOne: '1 repeat was merged.',
    ko: '중복 {{count}}건은 하나로 합쳤습니다.',
  },
  leftOut: { en: 'Left out', ko: '발송 제외' },
  self: { en: 'You or your organization', ko: '본인 또는 소속 조직' },
  noAddress: { en: 'No e-mail address or code', ko: '이메일·조직 코드 없음' },
  onPabal: { en: 'Pabal Inbox', ko: '파발 수신함' },
  sent: { en: 'The document was sent', ko: '문서를 발송했습니다' },
});
