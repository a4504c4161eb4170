import { driveErrors } from '@pabal/contract/drive/errors';
import { defineStrings } from '@/src/i18n';

export const { useStrings: useDriveStrings, translate } = defineStrings('drive', {
  webdrive: { en: 'Web drive', ko: '웹하드' },
  fileroom: { en: 'File room', ko: '자료실' },
  expired: driveErrors.expired,
  revoked: driveErrors.revoked,
  expiredHint: {
    en: '{{host}} shared this folder until {{day}}.',
    ko: '{{host}}에서 {{day}}까지 공유한 폴더입니다.',
  },
  revokedHint: {
    en: '{{host}} has stopped sharing this folder. If you still need it, ask {{name}} for a new invite.',
    ko: '{{host}}에서 이 폴더의 공유를 해제했습니다. 계속 필요하시면 {{name}} 님에게 다시 초대를 요청하세요.',
  },
  askForTime: { en: 'Ask for more time', ko: '기한 연장 요청' },
  askedForTime: {
    en: 'You have asked for more time. We will mail you when {{host}} extends the share.',
    ko: '기한 연장을 요청했습니다. {{host}}에서 연장하면 메일로 알려 드립니다.',
  },
});
