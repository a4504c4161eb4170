import { typedAddress } from '@pabal/contract/transfers';
import * as z from 'zod';

/** As mail programs copy it: `Kim Minsu <kim@hanul.example>`. */
const NAMED_EMAIL = /^([^<]*)<([^>]+)>\s*$/;

/** A comma inside a quoted name, as in `"Kim, Minsu"`, divides nothing. */
const ENTRY = /(?:"[^"\n]*"|[^,;\n])+/g;

function addressesIn(entry: string): z.input<typeof typedAddress>[] {
  const [, name, email] = NAMED_EMAIL.exec(entry.replaceAll('"', '')) ?? [];
  if (email) return [{ name, email }];
  return (entry.match(/\S+/g) ?? []).map((word) =>
    word.includes('@') ? { email: word } : { orgCode: word },
  );
}

export const parseAddresses = (typed: string) => (typed.match(ENTRY) ?? []).flatMap(addressesIn);

/** Organization codes and e-mail addresses in one text. The message names the first one that is neither. */
export const addressText = z.string().superRefine((typed, context) => {
  const wrong = parseAddresses(typed).find((address) => !typedAddress.safeParse(address).success);
  if (!wrong) return;
  const entry = 'email' in wrong ? wrong.email : wrong.orgCode;
  const message = {
    en: `“${entry}” is neither an e-mail address nor an organization code`,
    ko: `이메일이나 조직 코드 형식이 아닙니다: ${entry}`,
  };
  context.addIssue({ code: 'custom', params: { message } });
});
