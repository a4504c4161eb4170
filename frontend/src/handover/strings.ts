import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('handover', {
  title: { en: 'Remove a member', ko: '구성원 내보내기' },
  effect: {
    en: 'They lose access at once. Nothing is approved by itself, and history keeps their name.',
    ko: '내보내는 즉시 접근이 차단됩니다. 자동으로 승인되는 문서는 없으며, 지난 기록에는 이름이 그대로 남습니다.',
  },
  moves: { en: 'Moves to the successor', ko: '후임자에게 인계되는 항목' },
  folders: { en: 'Shared folders, with their partners', ko: '공유 폴더와 거래처' },
  approvals: { en: 'Waiting approval steps', ko: '결재 대기 문서' },
  workLogs: { en: 'Work logs to approve', ko: '승인 대기 업무일지' },
  tasks: { en: 'Open task orders', ko: '진행 중인 업무지시' },
  events: { en: 'Coming shared events', ko: '예정된 공유 일정' },
  handlerDuty: { en: 'Document-handler duty', ko: '문서 담당' },
  included: { en: 'Included', ko: '인계' },
  sharesEnd: {
    en: '{{count}} shares from other companies will end, and their hosts will be told.',
    enOne: '1 share from another company will end, and its host will be told.',
    ko: '다른 회사에서 받은 공유 {{count}}건은 종료되고, 해당 회사에 알림이 갑니다.',
  },
  staysBehind: {
    en: 'Their documents and transfers stay in the company’s archive and Outbox. They are not handed over, but admins keep access to all.',
    ko: '등록한 문서와 발송 내역은 인계되지 않고 회사 문서함과 발신함에 남습니다. 관리자는 모두 볼 수 있습니다.',
  },
  successor: { en: 'Successor', ko: '후임자' },
  successorHint: {
    en: 'Their own requests and work logs come to you to decide.',
    ko: '후임자 본인이 상신한 문서와 업무일지는 내 결재함으로 옮겨집니다.',
  },
  submit: { en: 'Hand over and remove', ko: '인계하고 내보내기' },
  removed: { en: '{{name}} has been removed', ko: '{{name}} 님을 내보냈습니다' },
});
