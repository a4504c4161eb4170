import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, id, nothing, pageInput, pageOf, requiredText, rule, text } from './core/fields';
import { channels, inboundFax, sendJob, sendJobSummary } from './fax-sms/records';
import { MAX_SMS_BYTES, smsBytes } from './fax-sms/sms-length';
import { fileRecord } from './files';
import { oneWholeNumber, toE164 } from './phone-numbers';

export const MAX_RECIPIENTS = 1000;
export const MAX_FAX_BYTES = 20 * 1024 * 1024;
const MAX_PASTED_LENGTH = 100_000;
const MAX_ENTRIES = 5000;

export const faxSmsErrors = {
  notSetUp: refusal(409, 'sending_not_set_up', {
    en: 'Sending is not set up. Ask whoever runs this server to connect a carrier',
    ko: '발송 설정이 되어 있지 않습니다. 서버 운영자에게 통신사 연결을 요청해 주세요',
  }),
  noRecipients: refusal(422, 'no_recipients', {
    en: 'Add at least one valid number',
    ko: '올바른 번호를 하나 이상 입력해 주세요',
  }),
  tooManyRecipients: refusal(422, 'too_many_recipients', {
    en: 'A job can have 1,000 recipients at most',
    ko: '한 번에 1,000명까지 보낼 수 있습니다',
  }),
  unsupportedCharacters: (characters: string[]) =>
    refusal(422, 'unsupported_characters', {
      en: `An SMS cannot carry these characters: ${characters.join(' ')}`,
      ko: `문자로 보낼 수 없는 글자가 있습니다: ${characters.join(' ')}`,
    }),
  faxTooLarge: refusal(422, 'fax_too_large', {
    en: 'A fax can be 20 MB at most',
    ko: '팩스는 20MB까지 보낼 수 있습니다',
  }),
  notFaxable: refusal(422, 'not_faxable', {
    en: 'This kind of file cannot be faxed. Save it as a PDF first',
    ko: '팩스로 보낼 수 없는 형식입니다. PDF로 저장한 뒤 보내 주세요',
  }),
};

const content = { body: text(MAX_SMS_BYTES).default(''), fileId: id.optional() };

const needsPages = rule(
  { en: 'Add a PDF or write a cover note', ko: 'PDF를 첨부하거나 표지 메모를 입력해 주세요' },
  ['fileId'],
);

export const bulkSend = z
  .object({
    channel: z.enum(channels),
    /** Pasted text, or a list of entries. */
    numbers: z.union([
      text(MAX_PASTED_LENGTH),
      z
        .array(z.string())
        .max(MAX_ENTRIES)
        .transform((entries) => entries.join('\n'))
        .pipe(text(MAX_PASTED_LENGTH)),
    ]),
    ...content,
  })
  .refine(({ channel, body, fileId }) => channel === 'sms' || body || fileId, needsPages)
  .refine(
    ({ channel, body }) => channel === 'fax' || body,
    rule({ en: 'Write the message', ko: '문자 내용을 입력해 주세요' }, ['body']),
  )
  .refine(
    ({ channel, body }) => channel === 'fax' || smsBytes(body) <= MAX_SMS_BYTES,
    rule({ en: 'A message can be 2,000 bytes at most', ko: '문자는 2,000바이트까지 보낼 수 있습니다' }, [
      'body',
    ]),
  );

export const faxSmsApi = {
  lines: endpoint({
    method: 'GET',
    path: '/fax-sms/lines',
    summary: "The organization's own numbers. Null means that sending is not set up on that channel",
    caller: 'staff',
    input: nothing,
    output: z.object({ fax: z.string().nullable(), sms: z.string().nullable() }),
  }),
  checkSms: endpoint({
    method: 'POST',
    path: '/fax-sms/sms-check',
    summary: 'Names the characters of a text that an SMS cannot carry',
    caller: 'admin',
    input: z.object({ body: content.body }),
    output: z.object({ unsupported: z.array(z.string()) }),
  }),
  sendFax: endpoint({
    method: 'POST',
    path: '/faxes',
    summary: 'Faxes a file to one number, behind a cover page when `body` holds a note',
    caller: 'staff',
    input: z
      .object({
        number: requiredText(40).refine(toE164, oneWholeNumber),
        ...content,
      })
      .refine(({ body, fileId }) => body || fileId, needsPages),
    output: sendJob,
  }),
  sendBulk: endpoint({
    method: 'POST',
    path: '/sendjobs',
    summary:
      'Sends an SMS or a fax to up to 1,000 numbers, counted after duplicates and invalid ones are skipped',
    caller: 'admin',
    input: bulkSend,
    output: sendJob,
  }),
  jobs: endpoint({
    method: 'GET',
    path: '/sendjobs',
    summary: "The caller's send jobs, newest first. Admins see all of the organization's",
    caller: 'staff',
    input: pageInput,
    output: pageOf(sendJobSummary),
    refreshOn: ['sendjob.progress'],
  }),
  job: endpoint({
    method: 'GET',
    path: '/sendjobs/:id',
    summary: 'A send job with the result for each recipient',
    caller: 'staff',
    input: byId,
    output: sendJob,
    refreshOn: ['sendjob.progress'],
  }),
  stopJob: endpoint({
    method: 'POST',
    path: '/sendjobs/:id/stop',
    summary: 'Fails the recipients that the carrier has not been given yet. The others cannot be taken back',
    caller: 'staff',
    input: byId,
    output: z.object({ stopped: z.number() }),
  }),
  inbox: endpoint({
    method: 'GET',
    path: '/inbound-faxes',
    summary: "Faxes to the organization's number, newest first",
    caller: 'staff',
    input: pageInput,
    output: pageOf(inboundFax),
    refreshOn: ['fax.received'],
  }),
  inboundFax: endpoint({
    method: 'GET',
    path: '/inbound-faxes/:id',
    summary: 'One received fax, with its file',
    caller: 'staff',
    input: byId,
    output: inboundFax.extend({ file: fileRecord }),
  }),
};
