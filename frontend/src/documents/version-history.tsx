import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail, DocumentVersion } from '@pabal/contract/documents/records';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import Collapsible from 'react-native-collapsible';
import { useList } from '@/src/api/queries';
import { Button } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Card } from '@/src/components/card';
import { Chip } from '@/src/components/inputs/chips';
import { Column, Inline } from '@/src/components/layout';
import { InlineList } from '@/src/components/screens/list-screen';
import { Text } from '@/src/components/text';
import { TimelineStep } from '@/src/components/timeline';
import { dotted, useFormat } from '@/src/i18n/format';
import { FieldChanges } from './field-changes';
import { useStrings } from './strings';
import { useRestore } from './use-restore';

interface Props {
  document: DocumentDetail;
  entry: DocumentVersion;
}

function VersionDetails({ document, entry: { version, changes, sha256 } }: Props) {
  const t = useStrings();
  const restore = useRestore(document, version);
  const path = `/documents/${document.id}`;
  return (
    <Column gap="sm">
      <FieldChanges changes={changes} />
      <Column gap="none">
        <Text variant="label">SHA-256</Text>
        <Text variant="meta" selectable>
          {sha256}
        </Text>
      </Column>
      <Inline wrap gap="xs">
        {version < document.latestVersion && (
          <Button
            small
            kind="outline"
            icon="eye-outline"
            label={t('openVersion')}
            onPress={() => router.push(`${path}/versions/${version}`)}
          />
        )}
        {changes.some(({ field }) => field === 'file') && (
          <Button
            small
            kind="outline"
            icon="git-compare-outline"
            label={t('compare')}
            onPress={() => router.push(`${path}/compare?from=${version - 1}&to=${version}`)}
          />
        )}
        {restore && <Button small kind="outline" {...restore} />}
      </Inline>
    </Column>
  );
}

function Folded({ children }: { children: ReactNode }) {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Inline>
        <Chip
          aria-expanded={isOpen}
          label={t('details')}
          trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Inline>
      <Collapsible collapsed={!isOpen} renderChildrenCollapsed={false} duration={150}>
        {children}
      </Collapsible>
    </>
  );
}

function VersionStep({ document, entry }: Props) {
  const t = useStrings();
  const format = useFormat();
  const { version, restoredFrom, note, author, createdAt } = entry;
  const isCurrent = version === document.latestVersion;
  const details = <VersionDetails document={document} entry={entry} />;

  return (
    <Column role="group" aria-label={t('version', { version })}>
      <TimelineStep
        icon={version === 1 ? 'add' : restoredFrom ? 'arrow-undo-outline' : 'create-outline'}
        tone={isCurrent ? 'green' : 'grey'}
        title={t('version', { version })}
        capsules={isCurrent && <Capsule tone="green" label={t('current')} />}
        second={dotted(
          version === 1 && t('firstVersion'),
          restoredFrom !== null && t('restoredFrom', { version: restoredFrom }),
          note,
        )}
        date={dotted(author.name, format.dateTime(createdAt))}
        isLast={version === 1}
      >
        {isCurrent ? details : <Folded>{details}</Folded>}
      </TimelineStep>
    </Column>
  );
}

export function VersionHistory({ document }: { document: DocumentDetail }) {
  const t = useStrings();
  const list = useList(documentsApi.versions, { id: document.id });
  return (
    <Card>
      <InlineList
        joined
        list={{ ...list, items: list.items?.map((entry) => ({ ...entry, id: String(entry.version) })) }}
        empty={{ icon: 'time-outline', title: t('history', { versions: 0 }) }}
        renderItem={(entry) => <VersionStep document={document} entry={entry} />}
      />
    </Card>
  );
}
