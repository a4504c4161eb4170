import { email, rule } from '@pabal/contract/core/fields';
import { driveApi } from '@pabal/contract/drive';
import * as z from 'zod';

/** Reads typed or pasted addresses, also as a mail program copies them: `"Kim, Seo" <kim@a.kr>; lee@b.kr`. */
export const parseAddresses = (typed: string) =>
  typed
    .replace(/"[^"]*"/g, '')
    .split(/[,;\n]/)
    .flatMap(
      (part) => (part.includes('<') && part.match(/(?<=<)[^<>]+|[^\s<>]+@[^\s<>]+/g)) || part.split(/\s+/),
    )
    .filter(Boolean);

/** The invite form takes its addresses as one text, and names those that are wrong. */
export const inviteForm = driveApi.invite.input.extend({
  partnerEmails: z
    .string()
    .transform(parseAddresses)
    .superRefine((addresses, context) => {
      const wrong = addresses.filter((address) => !email.safeParse(address).success).join(', ');
      if (!wrong) return;
      const message = { en: `Not an e-mail address: ${wrong}`, ko: `이메일 주소가 아닙니다: ${wrong}` };
      context.addIssue({ code: 'custom', ...rule(message, []) });
    })
    .pipe(driveApi.invite.input.shape.partnerEmails),
});
