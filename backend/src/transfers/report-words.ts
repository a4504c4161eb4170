import type { Language } from '@pabal/contract/core/language';
import mapValues from 'lodash/mapValues.js';

const words = {
  report: { en: 'Receipt report', ko: '수신 확인 보고서' },
  list: { en: 'Recipients', ko: '수신 확인 명단' },
  title: { en: 'Title', ko: '제목' },
  number: { en: 'Number', ko: '문서번호' },
  version: { en: 'Version', ko: '버전' },
  from: { en: 'From', ko: '발신' },
  sentAt: { en: 'Sent', ko: '발송 일시' },
  openBy: { en: 'Open by', ko: '열람 기한' },
  supersededAt: { en: 'Superseded', ko: '정정 일시' },
  file: { en: 'File', ko: '파일' },
  received: { en: 'Confirmed', ko: '수신 확인' },
  madeAt: { en: 'As of', ko: '작성 기준' },
  recipient: { en: 'Recipient', ko: '수신처' },
  email: { en: 'E-mail', ko: '이메일' },
  state: { en: 'State', ko: '상태' },
  who: { en: 'By', ko: '열람·회수자' },
  when: { en: 'Time', ko: '일시' },
  confirmed: { en: 'Confirmed', ko: '확인' },
  notOpened: { en: 'Not opened', ko: '미열람' },
  refused: { en: 'Mail refused', ko: '메일 거부' },
  recalled: { en: 'Recalled', ko: '회수' },
  method: {
    en: "A receipt is the server's time when someone at the recipient first opened the document in Pabal. It says nothing about whether mail was delivered.",
    ko: '확인 일시는 수신처에서 파발로 문서를 처음 연 때의 서버 시각입니다. 메일 도착 여부를 뜻하지 않습니다.',
  },
};

export const wordsIn = (language: Language) => mapValues(words, (word) => word[language]);
