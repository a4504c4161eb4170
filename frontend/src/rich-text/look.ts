import { Platform } from 'react-native';
import type { HtmlStyle } from 'react-native-enriched-html';
import { palette, space, tones } from '@/src/theme';

const heading = (fontSize: number) => ({ fontSize, bold: true });
const code = { color: palette.ink, backgroundColor: palette.rule };

export const bodyStyle = {
  color: palette.ink,
  fontSize: 15,
  lineHeight: 24,
  fontFamily: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
  }),
};

export const htmlStyle: HtmlStyle = {
  h1: heading(22),
  h2: heading(19),
  h3: heading(17),
  h4: heading(16),
  h5: heading(15),
  h6: heading(15),
  a: { color: tones.blue.ink, pressColor: palette.ink },
  ul: { bulletColor: palette.inkSoft, bulletSize: 5, marginLeft: space.md, gapWidth: space.sm },
  ol: { markerColor: palette.inkSoft, gapWidth: space.sm },
  blockquote: { borderColor: tones.grey.edge, gapWidth: space.md },
  code,
  codeblock: code,
};
