import type { DocumentDetail } from '@pabal/contract/documents/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, type Action } from '@/src/components/button';
import { FeaturedCard } from '@/src/components/card';
import { Chip, ChipGroup } from '@/src/components/inputs/chips';
import { Inline } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { openViewer } from '@/src/files/attachment-list';
import { useFormat } from '@/src/i18n/format';
import { DocumentCapsules } from './document-capsules';
import { numberLine } from './naming';
import { PrintDialog } from './print-dialog';
import { StandingBanners } from './standing-banners';
import { useStrings } from './strings';

/** One version's title and buttons, whether it is the current one or not. */
export function VersionSummary({ document, action }: { document: DocumentDetail; action: Action | false }) {
  const t = useStrings();
  const format = useFormat();
  const [isPrinting, setIsPrinting] = useState(false);
  const { id, version, file, tags, actions } = document;

  return (
    <>
      <StandingBanners document={document} />
      <FeaturedCard
        headline={document.title}
        capsules={<DocumentCapsules document={document} />}
        date={format.date(document.date)}
      >
        <Text variant="second" selectable>
          {numberLine(document)}
        </Text>
        {tags.length > 0 && (
          <ChipGroup>
            {tags.map((tag) => (
              <Chip
                key={tag}
                aria-label={t('showTagged', { tag })}
                label={`#${tag}`}
                onPress={() => router.push({ pathname: '/documents', params: { tag } })}
              />
            ))}
          </ChipGroup>
        )}
        <Button icon="book-outline" label={t('read')} onPress={() => openViewer(file)} />
      </FeaturedCard>
      <Inline>
        <Button
          grow
          small
          kind="outline"
          icon="print-outline"
          label={t('printOrExport')}
          onPress={() => setIsPrinting(true)}
        />
        {action && <Button grow small kind="outline" {...action} />}
        {actions.includes('send') && (
          <Button
            grow
            small
            kind="outline"
            icon="paper-plane-outline"
            label={t('send')}
            onPress={() => router.push(`/transfers/new?documentId=${id}&version=${version}`)}
          />
        )}
      </Inline>
      {isPrinting && <PrintDialog document={document} onClose={() => setIsPrinting(false)} />}
    </>
  );
}
