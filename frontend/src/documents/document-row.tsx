import { fold } from '@pabal/contract/documents/matching';
import type { DocumentHit } from '@pabal/contract/documents/records';
import { Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { fileIcon } from '@/src/files/file-icon';
import { dotted, useFormat } from '@/src/i18n/format';
import { DocumentCapsules } from './document-capsules';
import { Highlighted } from './highlighted';
import { numberLine } from './naming';

interface Props {
  hit: DocumentHit;
  words: string[];
  selected?: boolean;
  onPress: () => void;
}

export function DocumentRow({ hit, words, ...row }: Props) {
  const format = useFormat();
  const { tags, snippet } = hit;
  // The line is cut short, so a tag that matches comes before the others.
  const isMatch = (tag: string) => words.some((word) => fold(tag).includes(word));
  const shownTags = [...tags.filter(isMatch), ...tags.filter((tag) => !isMatch(tag))];
  const second = dotted(numberLine(hit), shownTags.map((tag) => `#${tag}`).join(' '));
  return (
    <Row
      {...row}
      {...fileIcon(hit.fileName)}
      title={<Highlighted byInitials text={hit.title} words={words} />}
      second={<Highlighted text={second} words={words} />}
      capsules={<DocumentCapsules document={hit} />}
      date={format.date(hit.date)}
    >
      {snippet ? (
        <Text variant="second" numberOfLines={3}>
          <Highlighted text={snippet} words={words} />
        </Text>
      ) : null}
    </Row>
  );
}
