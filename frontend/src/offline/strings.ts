import { defineStrings } from '@/src/i18n';

export const { useStrings, translate } = defineStrings('offline', {
  draft: { en: 'Draft on this device', ko: '작성 중' },
  queued: { en: 'Queued', ko: '전송 대기' },
  returned: { en: 'Not sent', ko: '전송 실패' },
  untitled: { en: '(No title)', ko: '(제목 없음)' },
  queuedToast: {
    en: 'It will be sent as soon as the server can be reached',
    ko: '서버에 연결되는 대로 자동으로 보냅니다',
  },
  sentToast: { en: 'What was waiting has been sent', ko: '대기 중이던 항목을 보냈습니다' },
  returnedToast: {
    en: 'Not sent, and kept as a draft: {{reason}}',
    ko: '보내지 못해 임시 보관했습니다: {{reason}}',
  },
  queuedHint: {
    en: 'This is waiting to be sent. If you change it, send it again.',
    ko: '전송 대기 중입니다. 내용을 고치면 다시 보내야 합니다.',
  },
  triedHint: {
    en: 'The last try may have arrived. Check before you send it again.',
    ko: '이미 전송되었을 수 있습니다. 확인한 뒤 다시 보내 주세요.',
  },
  savedHint: { en: 'Saved on this device as you type', ko: '작성 중인 내용은 이 기기에 자동 저장됩니다' },
  notSaved: {
    en: 'The draft could not be saved. The device may be full',
    ko: '임시 저장하지 못했습니다. 기기의 저장 공간을 확인해 주세요',
  },
  tooManyFiles: {
    en: 'Attach no more than {{count}} files',
    ko: '파일은 {{count}}개까지 첨부할 수 있습니다',
  },
  stillCopying: {
    en: 'Wait until the files are attached',
    ko: '파일을 첨부하는 중입니다. 잠시 기다려 주세요',
  },
  fileGone: {
    en: '{{name}} is no longer on this device. Attach it again',
    ko: '{{name}} 파일이 기기에 없습니다. 다시 첨부해 주세요',
  },
  discard: { en: 'Delete {{name}}', ko: '{{name}} 삭제' },
  discardTitle: { en: 'Delete this draft?', ko: '작성 중인 내용을 삭제할까요?' },
  discardText: { en: 'What you wrote will be lost.', ko: '삭제하면 되돌릴 수 없습니다.' },
});
