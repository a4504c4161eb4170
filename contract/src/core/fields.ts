import * as z from 'zod';
import type { Localized } from './language';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\uD800-\uDFFF]/gu;

export const cleanText = (value: string) => value.replace(unstorable, '').normalize('NFC').trim();

/** Options for `.refine()` that carry the rule's message in both languages. */
export const rule = (message: Localized, path?: string[]) => ({ params: { message }, path });

/** Text that may be empty. */
export const text = (maxLength: number) => z.string().overwrite(cleanText).max(maxLength);
export const requiredText = (maxLength: number) => text(maxLength).min(1);

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const nothing = z.object({});

export const email = requiredText(254)
  .toLowerCase()
  .refine(
    (value) => z.regexes.email.test(value),
    rule({
      en: 'Enter an e-mail address such as name@company.com',
      ko: '이메일 주소 형식이 올바르지 않습니다',
    }),
  );

/** A calendar day, `YYYY-MM-DD`. */
export const day = z.iso
  .date()
  .refine(
    (value) => value >= '1900' && value < '2200',
    rule({ en: 'Enter a year from 1900 to 2199', ko: '1900년부터 2199년 사이로 입력해 주세요' }),
  );

/** An instant that a caller sends, as ISO 8601 text. */
export const instant = z.iso
  .datetime({ offset: true })
  // PostgreSQL knows no offset beyond 15 hours.
  .refine((value) => day.safeParse(value.slice(0, 10)).success && !/[+-](1[6-9]|2\d):\d\d$/.test(value));

/** An instant in an answer: the server returns a Date and the caller reads ISO 8601 text. */
export const timestamp = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** A whole number from 1, in JSON or in a query string. */
export const ordinal = (max = 1_000_000) => z.coerce.number<number>().int().min(1).max(max);

/** A boolean, in JSON or in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const pageInput = z.object({
  cursor: z.string().max(2000).optional(),
  limit: ordinal(200).default(50),
});
export type PageInput = z.output<typeof pageInput>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
