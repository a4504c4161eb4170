import type { Language, Localized } from '@pabal/contract/core/language';
import escape from 'lodash/escape.js';

/** A mail as plain text. A string paragraph is a person's own words, which are not translated. */
export interface Letter {
  to: string;
  /** The person whom an answer reaches, when one stands behind the letter. */
  replyTo?: string;
  language: Language;
  subject: Localized;
  paragraphs: (Localized | string)[];
  action?: { label: Localized; url: string };
  /** The letter is dropped unless this one of `Links.mailChecks` still holds when it goes out. */
  about?: { check: string; id: string };
}

const longDay = (language: Language) =>
  new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
const dayFormats = { en: longDay('en'), ko: longDay('ko') };

export const spellDay = (day: string): Localized => ({
  en: dayFormats.en.format(new Date(day)),
  ko: dayFormats.ko.format(new Date(day)),
});

const footer = { en: 'Sent with Pabal', ko: '파발에서 보낸 메일입니다' };

export function renderLetter({ to, replyTo, language, subject, paragraphs, action }: Letter) {
  const lines = paragraphs.map((part) => (typeof part === 'string' ? part : part[language])).filter(Boolean);
  const button = action
    ? `<p><a href="${escape(action.url)}" style="display:inline-block;padding:12px 24px;border-radius:24px;background:#07070F;color:#00FF88;font-weight:800;text-decoration:none">${escape(action.label[language])}</a></p>`
    : '';

  return {
    // As an object, the address is never parsed as a list.
    to: { name: '', address: to },
    replyTo: replyTo && { name: '', address: replyTo },
    subject: subject[language],
    text: [...lines, ...(action ? [`${action.label[language]}: ${action.url}`] : []), footer[language]].join(
      '\n\n',
    ),
    html: `<div lang="${language}" style="max-width:520px;margin:0 auto;padding:24px;font:15px/1.6 sans-serif;color:#14141F;background:#FFFFFF">
<h1 style="font-size:20px">${escape(subject[language])}</h1>
${lines.map((line) => `<p style="white-space:pre-line">${escape(line)}</p>`).join('\n')}
${button}<p style="font-size:12px;color:#5F5F6B">${footer[language]}</p></div>`,
  };
}
