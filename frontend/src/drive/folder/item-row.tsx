import type { DriveItem } from '@pabal/contract/drive/items';
import type { ComponentProps } from 'react';
import { IconButton } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Chip } from '@/src/components/inputs/chips';
import { Checkbox } from '@/src/components/inputs/toggle';
import { Column } from '@/src/components/layout';
import { Row, TableCell, type RowProps } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { Thumbnail } from '@/src/files/thumbnail';
import { dotted, useFormat } from '@/src/i18n/format';
import { usePersonName } from '@/src/orgs/use-person-name';
import { space, TOUCH_SIZE } from '@/src/theme';
import { TableHead } from '../table-head';
import { useStrings } from './strings';
import { Swipeable } from './swipeable';
import type { ItemActions } from './use-item-actions';
import type { Picked } from './use-picked';

const widths = { uploader: 112, size: 56, control: 80 };

interface Props {
  item: DriveItem;
  isNew: boolean;
  isPartner: boolean;
  isTable: boolean;
  picked: Picked;
  actions: ItemActions;
}

function useMarks({ item, isNew, isPartner }: Props) {
  const t = useStrings();
  const { version, downloadedVersion, audience, privateTo } = item;
  const isBehind = downloadedVersion !== null && downloadedVersion < version;
  const marks: (ComponentProps<typeof Capsule> | false)[] = [
    isBehind && { label: t('newVersion'), tone: 'amber' },
    isNew && downloadedVersion === null && { label: t('isNew'), tone: 'blue' },
    downloadedVersion === version && { label: t('downloaded'), tone: 'green', icon: 'checkmark' },
    version > 1 && { label: `v${version}` },
    privateTo !== null && {
      label: isPartner ? t('private') : t('onlyFor', { name: privateTo }),
      icon: 'lock-closed',
    },
    audience === 'host' && { label: t('hostOnly'), icon: 'lock-closed' },
  ];
  const capsules = marks.flatMap((mark) => (mark ? [<Capsule key={mark.label} {...mark} />] : []));
  return capsules.length > 0 && capsules;
}

/** "(2/5)" where partners are waiting for the file, and a download button elsewhere. */
function Control({ item, actions }: Props) {
  const t = useStrings();
  const { name, holders } = item;
  if (item.kind === 'folder') return null;
  if (!holders)
    return (
      <IconButton
        plain
        icon="download-outline"
        label={t('downloadName', { name })}
        onPress={() => actions.download([item])}
      />
    );

  const tally = `(${holders.latest}/${holders.total})`;
  const allHaveIt = holders.latest === holders.total;
  return (
    <Chip
      aria-label={t('holdersOf', { name, tally })}
      label={tally}
      chosen={allHaveIt}
      icon={allHaveIt ? 'checkmark-done' : 'people-outline'}
      onPress={() => actions.showHistory(item)}
    />
  );
}

export function ItemTableHead({ picked, hasPartners }: { picked: Picked; hasPartners: boolean }) {
  const t = useStrings();
  return (
    <TableHead
      before={<Checkbox label={t('selectAll')} value={picked.hasAll} onChange={picked.setAll} />}
      title={t('nameColumn')}
      columns={[
        [t('uploader'), widths.uploader],
        [t('size'), widths.size],
        [hasPartners ? t('holders') : '', widths.control + TOUCH_SIZE - space.md],
      ]}
      trailing={0}
    />
  );
}

export function ItemRow(props: Props) {
  const { item, isTable, picked, actions } = props;
  const t = useStrings();
  const format = useFormat();
  const nameOf = usePersonName();
  const isFile = item.kind === 'file';
  const isPicked = picked.items.includes(item);
  const size = isFile ? format.bytes(item.size) : '';
  const date = format.recent(item.updatedAt);
  const location = item.location && t('inFolder', { name: item.location });
  const toggle = () => picked.toggle(item);

  const box = <Checkbox label={t('selectName', { name: item.name })} value={isPicked} onChange={toggle} />;
  const row: RowProps = {
    title: item.name,
    icon: 'folder',
    tone: 'amber',
    leading: isFile ? <Thumbnail file={{ ...item, mime: item.mime ?? '' }} /> : undefined,
    capsules: useMarks(props),
    selected: isPicked,
    onPress: () => actions.open(item),
  };

  if (isTable) {
    const cells = (
      <>
        <Column gap="none" style={{ width: widths.uploader }}>
          <Text variant="second" numberOfLines={1}>
            {nameOf(item.uploader)}
          </Text>
          <Text variant="meta">{date}</Text>
        </Column>
        <TableCell width={widths.size}>{size}</TableCell>
      </>
    );
    const control = (
      <TableCell width={widths.control}>
        <Control {...props} />
      </TableCell>
    );
    return (
      <Row
        {...row}
        before={box}
        second={location}
        cells={cells}
        after={control}
        menu={actions.menuOf(item)}
      />
    );
  }

  const second = dotted(location, item.uploader.name, size, date);
  if (picked.isPicking) return <Row {...row} before={box} second={second} onPress={toggle} menu={[]} />;
  return (
    <Swipeable actions={actions.changesTo([item])}>
      <Row
        {...row}
        second={second}
        onLongPress={toggle}
        after={<Control {...props} />}
        menu={actions.menuOf(item)}
      />
    </Swipeable>
  );
}
