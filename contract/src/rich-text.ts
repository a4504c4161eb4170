import { text } from './core/fields';

/** HTML, which the server sanitizes. Text with no closing tag and no `<br>` is taken as plain text. */
export const richText = text(100_000);
