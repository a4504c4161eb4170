import { addDays, dayOf, startOfDay } from '../core/days';
import { refusal } from '../core/errors';

export const MAX_RECIPIENTS = 1000;
/** Per organization. Automatic reminders do not count. */
export const OUTSIDE_MAILS_PER_DAY = 3000;
const REMINDER_HOUR = 9;

/** The morning of the day before the open-by date. What is sent on that day or later needs no reminder. */
export function automaticReminderAt(openBy: string | null | undefined, sentAt: Date, timeZone: string) {
  const eve = openBy && addDays(openBy, -1);
  if (!eve || eve <= dayOf(sentAt, timeZone)) return null;
  return new Date(startOfDay(eve, timeZone).getTime() + REMINDER_HOUR * 3_600_000);
}

export const transferErrors = {
  unknownOrgCode: (code: string) =>
    refusal(422, 'unknown_org_code', {
      en: `No organization has the code ${code}. A business number is not a code`,
      ko: `${code} 코드를 쓰는 조직이 없습니다. 사업자등록번호로는 보낼 수 없습니다`,
    }),
  noRecipients: refusal(422, 'no_recipients', {
    en: 'Add a recipient other than yourself who has an e-mail address or an organization code',
    ko: '본인 외에 이메일이나 조직 코드가 있는 수신처를 추가해 주세요',
  }),
  tooManyRecipients: refusal(422, 'too_many_recipients', {
    en: 'A document can go to 1,000 recipients at a time',
    ko: '한 번에 1,000곳까지 보낼 수 있습니다',
  }),
  replyElsewhere: refusal(422, 'reply_elsewhere', {
    en: 'A reply goes only to the organization that sent the document',
    ko: '회신은 문서를 보낸 조직에만 보낼 수 있습니다',
  }),
  openByPassed: refusal(422, 'open_by_passed', {
    en: 'Choose today or a later day',
    ko: '오늘 또는 이후 날짜를 선택해 주세요',
  }),
  superseded: refusal(409, 'transfer_superseded', {
    en: 'A correction has replaced this transfer',
    ko: '정정 문서로 대체된 발송입니다',
  }),
  alreadyOpened: refusal(409, 'already_opened', {
    en: 'This recipient has already opened it',
    ko: '이미 열람한 수신처입니다',
  }),
  alreadyRecalled: refusal(409, 'already_recalled', {
    en: 'It has already been recalled from this recipient',
    ko: '이미 회수한 수신처입니다',
  }),
  alreadyRecipient: refusal(409, 'already_recipient', {
    en: 'It has already been sent to this address',
    ko: '이미 발송한 수신처입니다',
  }),
  nobodyToRemind: refusal(409, 'nobody_to_remind', {
    en: 'Everyone who can be reached has opened it',
    ko: '연락이 닿는 수신처는 모두 열람했습니다',
  }),
  remindedToday: refusal(409, 'reminded_today', {
    en: 'A reminder has already gone out today',
    ko: '오늘은 이미 재알림을 보냈습니다',
  }),
  recalled: refusal(404, 'transfer_recalled', {
    en: 'The sender has recalled this document',
    ko: '발신처에서 회수한 문서입니다',
  }),
  isVoid: refusal(409, 'document_void', {
    en: 'This document is void and cannot be sent',
    ko: '무효 처리된 문서는 발송할 수 없습니다',
  }),
  acceptedElsewhere: refusal(404, 'transfer_accepted_elsewhere', {
    en: 'You accepted this document under another membership. If that has ended, ask the sender to send it again',
    ko: '다른 소속으로 받은 문서입니다. 그 소속에서 퇴사했다면 발신처에 다시 보내 달라고 요청하세요',
  }),
  mailLimit: refusal(429, 'outside_mail_limit', {
    en: 'An organization can mail documents to 3,000 outside addresses in 24 hours. Try again tomorrow',
    ko: '외부 이메일로는 24시간에 3,000통까지 보낼 수 있습니다. 내일 다시 시도해 주세요',
  }),
};
