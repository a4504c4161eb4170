import type { Confirmation, ConfirmationState } from '@pabal/contract/receipts';
import type { ListQuery } from '@/src/api/queries';
import { Section } from '@/src/components/card';
import { Row, TableCell, type RowProps } from '@/src/components/row';
import { InlineList } from '@/src/components/screens/list-screen';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useFormat } from '@/src/i18n/format';
import { TOUCH_SIZE } from '@/src/theme';
import { useStrings } from './strings';

// It includes a row's menu button, so that the columns of both lists line up.
const LAST_COLUMN = 230;

interface Props<Item> {
  read: number;
  total: number;
  confirmed: ListQuery<Item>;
  notConfirmed: ListQuery<Item>;
  /** The lists show the matches of a search, while the counts stay whole. */
  isFiltered?: boolean;
  /** Shows one list alone. */
  only?: ConfirmationState;
  /** States and actions that only one kind of item has. */
  extrasOf?: (item: Item) => Pick<RowProps, 'capsules' | 'menu'>;
}

/** The two lists of a Recipients screen. */
export function ConfirmationLists<Item extends Confirmation>({
  read,
  total,
  confirmed,
  notConfirmed,
  isFiltered,
  only,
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
        <TableCell width={240}>{item.detail ?? ''}</TableCell>
        <TableCell width={LAST_COLUMN - (menu ? TOUCH_SIZE : 0)}>{date ?? capsules}</TableCell>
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

  const sections = [
    {
      state: 'not-confirmed',
      title: t('notConfirmed'),
      count: total - read,
      list: notConfirmed,
      empty: { icon: 'checkmark-done', title: t('nobodyLeft') },
    },
    {
      state: 'confirmed',
      title: t('confirmed'),
      count: read,
      list: confirmed,
      empty: { icon: 'time-outline', title: t('nobodyYet') },
    },
  ] as const;

  return sections
    .filter(({ state }) => !only || state === only)
    .map(({ state, title, count, ...content }) => (
      <Section key={state} keepsCase title={title} count={count}>
        <InlineList {...content} renderItem={renderItem} isFiltered={isFiltered} />
      </Section>
    ));
}
