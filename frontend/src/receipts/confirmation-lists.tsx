import type { Confirmation } from '@pabal/contract/receipts';
import type { ListQuery } from '@/src/api/queries';
import { Section } from '@/src/components/card';
import { Row, TableCell, type RowProps } from '@/src/components/row';
import { InlineList } from '@/src/components/screens/list-screen';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

interface Props<Item> {
  read: number;
  total: number;
  confirmed: ListQuery<Item>;
  notConfirmed: ListQuery<Item>;
  /** States and actions that only one kind of item has. */
  extrasOf?: (item: Item) => Pick<RowProps, 'capsules' | 'menu'>;
}

/** The two lists of a Recipients screen. */
export function ConfirmationLists<Item extends Confirmation>({
  read,
  total,
  confirmed,
  notConfirmed,
  extrasOf,
}: Props<Item>) {
  const t = useStrings();
  const format = useFormat();
  const isWide = useIsWide();

  function renderItem(item: Item) {
    const { capsules, menu } = extrasOf?.(item) ?? {};
    const date = item.readAt ? format.dateTime(item.readAt) : undefined;
    const cells = (
      <>
        <TableCell width={200}>{item.detail ?? ''}</TableCell>
        <TableCell width={180}>{date ?? capsules}</TableCell>
      </>
    );
    return (
      <Row
        title={item.name}
        icon={date ? 'checkmark' : 'time-outline'}
        tone={date ? 'green' : 'amber'}
        menu={menu}
        {...(isWide ? { cells } : { second: item.detail, capsules, date })}
      />
    );
  }

  return (
    <>
      <Section title={t('notConfirmed')} count={total - read}>
        <InlineList
          list={notConfirmed}
          renderItem={renderItem}
          empty={{ icon: 'checkmark-done', title: t('nobodyLeft') }}
        />
      </Section>
      <Section title={t('confirmed')} count={read}>
        <InlineList
          list={confirmed}
          renderItem={renderItem}
          empty={{ icon: 'time-outline', title: t('nobodyYet') }}
        />
      </Section>
    </>
  );
}
