import { Linking } from 'react-native';
import { Card } from '@/src/components/card';
import { attempt } from '@/src/components/overlays/toasts';
import { Loaded } from '@/src/components/states';
import { useRichTextLibrary } from './library';
import { libraryHtml } from './library-html';
import { bodyStyle, htmlStyle } from './look';

/** A body that the server has sanitized, on a card. An empty one shows nothing. */
export function RichText({ html }: { html: string }) {
  const library = useRichTextLibrary();
  if (!html) return null;
  return (
    <Loaded query={library}>
      {({ EnrichedText }) => (
        <Card>
          <EnrichedText
            selectable
            style={bodyStyle}
            htmlStyle={htmlStyle}
            onLinkPress={({ url }) => void attempt(() => Linking.openURL(url))}
          >
            {libraryHtml(html)}
          </EnrichedText>
        </Card>
      )}
    </Loaded>
  );
}
