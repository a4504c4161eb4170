import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('receipts', {
  recipients: { en: 'Recipients', ko: '수신 확인' },
  confirmed: { en: 'Confirmed', ko: '확인' },
  notConfirmed: { en: 'Not confirmed', ko: '미확인' },
  nobodyYet: { en: 'Nobody has opened it yet', ko: '아직 확인한 수신자가 없습니다' },
  nobodyLeft: { en: 'Nobody is left to open it', ko: '미확인 수신자가 없습니다' },
});
