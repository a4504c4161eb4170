import type { FieldChange, TextRun } from '@pabal/contract/documents/records';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/format';
import { MarkedText } from './marked-text';
import { useStrings } from './strings';

export function FieldChanges({ changes }: { changes: FieldChange[] }) {
  const t = useStrings();
  const format = useFormat();

  function runsOf({ field, removed, added }: FieldChange): TextRun[] {
    const shown = (value: string) => `${field === 'date' ? format.date(value) : value} `;
    // A name on both sides is a file that was replaced by its namesake.
    return [
      ...removed
        .filter((value) => !added.includes(value))
        .map((value) => ({ kind: 'removed' as const, text: shown(value) })),
      ...added.map((name) => ({
        kind: 'added' as const,
        text: shown(removed.includes(name) ? t('newContents', { name }) : name),
      })),
    ];
  }

  return changes.map((change) => (
    <Column key={change.field} gap="none">
      <Text variant="label">{t(change.field)}</Text>
      <MarkedText runs={runsOf(change)} />
    </Column>
  ));
}
