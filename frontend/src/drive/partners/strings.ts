import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('drive-partners', {
  partners: { en: 'Partners', ko: '거래처' },
  noPartners: { en: 'No partners yet', ko: '아직 초대한 거래처가 없습니다' },
  noPartnersHint: {
    en: 'Invite them by e-mail. They need no account.',
    ko: '이메일로 초대하세요. 상대방은 가입하지 않아도 됩니다.',
  },
  uploadedTally: {
    en: '{{uploaded}} of {{count}} partners have uploaded',
    enOne: '{{uploaded}} of 1 partner has uploaded',
    ko: '거래처 {{count}}곳 중 {{uploaded}}곳이 파일을 올렸습니다',
  },
  invited: { en: 'Invited', ko: '초대됨' },
  active: { en: 'Active', ko: '공유 중' },
  expired: { en: 'Expired', ko: '만료' },
  revoked: { en: 'Revoked', ko: '해제됨' },
  mailRefused: { en: 'Mail refused', ko: '메일 반송' },
  mailRefusedHint: {
    en: 'The mail server refused the invite. If the address is wrong, revoke this share and invite the right one.',
    ko: '메일 서버가 초대 메일을 거부했습니다. 주소가 틀렸다면 공유를 해제하고 올바른 주소로 다시 초대하세요.',
  },
  hasUploaded: { en: 'Uploaded', ko: '제출함' },
  wantsTime: { en: 'Asks for time', ko: '연장 요청' },
  asksForTime: { en: '{{name}} asks for more time', ko: '{{name}} 측에서 기한 연장을 요청했습니다' },

  lastDay: { en: 'Last day', ko: '공유 기한' },
  lastDayPresets: { en: 'Common periods', ko: '자주 쓰는 기간' },
  inDays: { en: '{{count}} days', ko: '{{count}}일' },
  throughToday: { en: 'Today', ko: '오늘까지' },
  moreDays: { en: '+{{count}} days', enOne: '+1 day', ko: '{{count}}일 연장' },
  extended: { en: '{{name}} now has until {{day}}', ko: '{{name}}의 기한을 {{day}}까지 연장했습니다' },
  lastDayForAll: { en: 'Last day for all partners', ko: '전체 기한 변경' },
  lastDayForAllText: {
    en: 'Expired shares open again, and revoked ones do not. Partners are told by mail.',
    ko: '만료된 공유는 다시 열리고, 해제한 공유는 제외됩니다. 거래처에는 메일로 안내합니다.',
  },
  noExpiry: { en: 'No expiry', ko: '기한 없음' },
  until: { en: 'Until {{day}}', ko: '{{day}}까지' },
  endedOn: { en: 'Ended {{day}}', ko: '{{day}} 만료' },
  untilExactly: { en: 'Until {{day}}, 23:59 {{zone}}', ko: '{{day}} 23:59까지 ({{zone}})' },
  endsToday: { en: 'Ends today', ko: '오늘 마감' },
  daysLeft: { en: '{{count}} days left', enOne: '1 day left', ko: '{{count}}일 남음' },
  pastTitle: { en: 'That day has passed', ko: '이미 지난 날짜입니다' },
  pastText: {
    en: 'The share ends at once. You can extend it later.',
    ko: '공유가 바로 만료됩니다. 나중에 연장할 수 있습니다.',
  },
  endShare: { en: 'End the share', ko: '만료 처리' },

  mayUpload: { en: 'May upload', ko: '올리기 허용' },
  downloadOnly: { en: 'Download only', ko: '내려받기 전용' },
  uploadsArePrivate: {
    en: 'Only {{host}} sees what you upload.',
    ko: '올린 파일은 {{host}}에서만 볼 수 있습니다.',
  },
  uploadsAreOpen: {
    en: 'Everyone invited to this folder sees what you upload.',
    ko: '올린 파일은 이 폴더에 초대된 모든 사람이 볼 수 있습니다.',
  },
  partnersApart: {
    en: 'Partners see neither each other nor each other’s uploads.',
    ko: '거래처에는 다른 거래처의 이름과 파일이 보이지 않습니다.',
  },
  partnersTogether: {
    en: 'In this folder, partners see each other’s uploads.',
    ko: '이 폴더에서는 거래처끼리 서로 올린 파일을 볼 수 있습니다.',
  },

  invite: { en: 'Invite', ko: '초대' },
  invitePartners: { en: 'Invite partners', ko: '거래처 초대' },
  addresses: { en: 'E-mail addresses', ko: '이메일 주소' },
  addressesHint: {
    en: 'Up to {{count}}, separated by commas or lines. Each gets a mail of their own.',
    ko: '쉼표나 줄바꿈으로 구분해 {{count}}개까지 입력하세요. 메일은 각각 따로 발송됩니다.',
  },
  pastPartners: { en: 'Past partners', ko: '이전 거래처' },
  note: { en: 'Note (optional)', ko: '전달 사항 (선택)' },
  sendInvites: { en: 'Send invites', ko: '초대 보내기' },
  invitesSent: { en: 'Invites are on their way', ko: '초대 메일을 보냅니다' },

  copyLink: { en: 'Copy link', ko: '링크 복사' },
  resend: { en: 'Resend invite', ko: '초대 다시 보내기' },
  resent: { en: 'The invite is on its way again', ko: '초대 메일을 다시 보냅니다' },
  theirActivity: { en: 'Their activity', ko: '활동 보기' },
  inviteAgain: { en: 'Invite again', ko: '다시 초대' },
  revoke: { en: 'Revoke', ko: '공유 해제' },
  revokeTitle: { en: 'Revoke the share of {{name}}?', ko: '{{name}}의 공유를 해제할까요?' },
  revokeText: {
    en: 'They lose access at once. What they uploaded stays with you.',
    ko: '즉시 폴더를 열 수 없게 됩니다. 이미 올린 파일은 그대로 남습니다.',
  },
  revokedDone: { en: 'The share is revoked', ko: '공유를 해제했습니다' },
  sharedWithYou: { en: '{{host}} shares this folder with you', ko: '{{host}}에서 이 폴더를 공유했습니다' },
  openFolder: { en: 'Open the folder', ko: '폴더 열기' },
  opening: { en: 'Opening the folder', ko: '폴더 여는 중' },
});
