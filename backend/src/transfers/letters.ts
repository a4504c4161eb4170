import type { Localized } from '@pabal/contract/core/language';
import { linkPath } from '@pabal/contract/links';
import type { Context } from '../core/context';
import { spellDay, type Letter } from '../core/mail/letter';
import type { Occasion } from './mail-check';
import type { RecipientRow, TransferRow } from './tables';

function kindOf({ supersedesId, replyToId }: TransferRow): Localized {
  if (supersedesId) return { en: 'a correction', ko: '정정 문서' };
  return replyToId ? { en: 'a reply', ko: '회신 문서' } : { en: 'a document', ko: '문서' };
}

export function headlineOf(transfer: TransferRow, occasion: Occasion): Localized {
  const { fromOrgName, title } = transfer;
  if (occasion === 'transferReminder')
    return {
      en: `Reminder from ${fromOrgName}: please open "${title}"`,
      ko: `[재알림] ${fromOrgName}에서 보낸 문서를 확인해 주세요: ${title}`,
    };
  const kind = kindOf(transfer);
  return {
    en: `${fromOrgName} sent ${kind.en}: ${title}`,
    ko: `${fromOrgName}에서 ${kind.ko}를 보냈습니다: ${title}`,
  };
}

const replacesEarlier = {
  en: 'It replaces an earlier document. If you have that one, go by this one instead.',
  ko: '앞서 보낸 문서를 대체합니다. 이전 문서를 받으셨다면 이번 문서를 기준으로 해 주세요.',
};

const needsNoAccount = {
  en: 'You need no account. The link asks for a code, which is mailed to this address.',
  ko: '가입하지 않아도 됩니다. 링크를 연 뒤 이 주소로 받은 인증번호를 입력해 주세요.',
};

/** It carries neither the note nor the file, which cannot be read without a receipt. */
export function letterAbout(
  ctx: Context,
  transfer: TransferRow,
  recipient: Pick<RecipientRow, 'id' | 'name' | 'email'>,
  occasion: Occasion,
): Omit<Letter, 'to' | 'language'> {
  const { fromOrgName, senderName, docNumber, openBy } = transfer;
  const due = openBy && spellDay(openBy);
  const path = recipient.email ? linkPath('transfer', recipient.id) : `/transfers/${transfer.id}`;
  return {
    subject: headlineOf(transfer, occasion),
    paragraphs: [
      {
        en: `To: ${recipient.name}\nFrom: ${senderName}, ${fromOrgName}\nNumber: ${docNumber}`,
        ko: `수신: ${recipient.name}\n발신: ${fromOrgName} ${senderName}\n문서번호: ${docNumber}`,
      },
      transfer.supersedesId ? replacesEarlier : '',
      due ? { en: `Please open it by ${due.en}.`, ko: `${due.ko}까지 열람해 주세요.` } : '',
      recipient.email ? needsNoAccount : '',
      { en: 'The sender will see who opened it, and when.', ko: '열람한 사람과 시각이 발신처에 표시됩니다.' },
    ],
    action: { label: { en: 'Open the document', ko: '문서 열기' }, url: `${ctx.publicUrl}${path}` },
    about: { check: occasion, id: recipient.id },
  };
}
