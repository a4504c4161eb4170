import fc from 'fast-check';
import unescape from 'lodash/unescape.js';
import { expect, test } from 'vitest';
import { toSafeHtml } from './sanitize';

test.for([
  [
    '<html><h3>안내</h3><br><ul><li><b>하나</b></li></ul></html>',
    '<h3>안내</h3><br /><ul><li><b>하나</b></li></ul>',
  ],
  ['<p onclick="steal()" style="color:black">a</p><script>steal()</script>', '<p>a</p>'],
  ['<p><img src=x onerror=steal()><iframe src="/"></iframe>a</p>', '<p>a</p>'],
  [
    '<a href="javascript:steal()">a</a><a href="https://a.example">b</a>',
    '<a>a</a><a href="https://a.example">b</a>',
  ],
  [
    'R&D: a<b and c>d\n\n<kim@a.example>',
    '<p>R&amp;D: a&lt;b and c&gt;d</p><br /><p>&lt;kim@a.example&gt;</p>',
  ],
  ['', ''],
])('%j is stored as %j', ([given, stored]) => {
  expect(toSafeHtml(given)).toBe(stored);
});

const madeOf = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 20 });

test('plain text survives, whatever it looks like', () => {
  const plain = madeOf('<', '>', '&', '&amp;', '<b>', '<script>', '<!--', '"', "'", ' ', 'a', '가');
  fc.assert(
    fc.property(plain, (text) => {
      expect(unescape(toSafeHtml(text).replace(/<\/?p>/g, ''))).toBe(text);
    }),
    { seed: 1 },
  );
});

test('no mix of markup leaves anything that runs, and saving it again keeps its text', () => {
  const markup = madeOf(
    '<p>',
    '</p>',
    '<b ',
    '</b>',
    '>',
    '<script>',
    '</script>',
    '<svg onload=x>',
    '<img src=x>',
    ' onclick=x',
    '&',
    'a',
  );
  fc.assert(
    fc.property(markup, (html) => {
      const safe = toSafeHtml(html);
      expect(safe.replace(/<\/?[pb]>/g, '')).not.toContain('<');
      expect(toSafeHtml(safe).replace(/<\/?p>/g, '')).toBe(safe.replace(/<\/?p>/g, ''));
    }),
    { seed: 1, numRuns: 500 },
  );
});
