import escape from 'lodash/escape.js';
import sanitizeHtml from 'sanitize-html';

// The library's own list has no script, picture, form or style. The additions are the editor's.
const options: sanitizeHtml.IOptions = {
  allowedTags: [...sanitizeHtml.defaults.allowedTags, 'codeblock'],
  allowedAttributes: { a: ['href'], ul: ['data-type'], li: ['checked'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowProtocolRelative: false,
  nestingLimit: 20,
};

const isMarkup = (text: string) => /<\/[a-z]\w*>|<br ?\/?>/i.test(text);

const paragraphsOf = (plain: string) =>
  plain
    .split(/\r?\n/)
    .map((line) => (line ? `<p>${escape(line)}</p>` : '<br>'))
    .join('');

/** Safe HTML for a body that is either HTML or plain text. The result is never taken for plain text again. */
export function toSafeHtml(body: string) {
  if (!body) return '';
  const safe = sanitizeHtml(isMarkup(body) ? body : paragraphsOf(body), options);
  return !safe || isMarkup(safe) ? safe : `<p>${safe}</p>`;
}
