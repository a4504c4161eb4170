import { defineStrings } from '@/src/i18n';

export const { useStrings } = defineStrings('rich-text', {
  bold: { en: 'Bold', ko: '굵게' },
  italic: { en: 'Italic', ko: '기울임' },
  underline: { en: 'Underline', ko: '밑줄' },
  h3: { en: 'Heading', ko: '소제목' },
  unorderedList: { en: 'Bulleted list', ko: '글머리 기호' },
  orderedList: { en: 'Numbered list', ko: '번호 매기기' },
});
