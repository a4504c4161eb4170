import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('messages', {
  messages: { en: 'Messages', ko: '쪽지' },
  message: { en: 'Message', ko: '쪽지 보기' },
  newMessage: { en: 'New message', ko: '쪽지 쓰기' },
  inbox: { en: 'Inbox', ko: '받은 쪽지' },
  sent: { en: 'Sent', ko: '보낸 쪽지' },
  received: { en: 'Received', ko: '받은 쪽지' },
  drafts: { en: 'Drafts', ko: '임시 보관' },
  'inbox.empty': { en: 'No messages yet', ko: '받은 쪽지가 없습니다' },
  'inbox.hint': {
    en: 'New messages appear here as they arrive.',
    ko: '새 쪽지가 오면 바로 여기에 표시됩니다.',
  },
  'sent.empty': { en: 'Nothing sent yet', ko: '보낸 쪽지가 없습니다' },
  'sent.hint': {
    en: 'Send a message, and see who has opened it.',
    ko: '쪽지를 보내고 누가 읽었는지 확인해 보세요.',
  },
  'drafts.empty': { en: 'No drafts', ko: '임시 보관한 쪽지가 없습니다' },
  'drafts.hint': {
    en: 'A message stays on this device until it is sent.',
    ko: '쓰다 만 쪽지는 보낼 때까지 이 기기에 보관됩니다.',
  },
  from: { en: 'From', ko: '보낸 사람' },
  to: { en: 'To', ko: '받는 사람' },
  departments: { en: 'Departments', ko: '받는 부서' },
  departmentsHint: { en: 'Includes the departments below them.', ko: '하위 부서 구성원도 함께 받습니다.' },
  subject: { en: 'Subject', ko: '제목' },
  body: { en: 'Body', ko: '내용' },
  andOthers: {
    en: '{{name}} and {{count}} others',
    enOne: '{{name}} and 1 other',
    ko: '{{name}} 외 {{count}}명',
  },
  toNames: { en: 'To {{names}}', ko: '받는 사람: {{names}}' },
  unread: { en: 'Unread', ko: '안 읽음' },
  attached: { en: 'Files', ko: '첨부' },
  openedBy: { en: 'Opened by', ko: '수신 확인' },
  reply: { en: 'Reply', ko: '답장' },
  original: { en: 'See the earlier message', ko: '원본 쪽지 보기' },
  wasSent: { en: 'The message is sent', ko: '쪽지를 보냈습니다' },
});
