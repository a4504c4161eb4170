import type { Folder } from '@pabal/contract/drive/folders';
import { itemSorts, type ItemSort } from '@pabal/contract/drive/items';
import type { Share } from '@pabal/contract/drive/shares';
import { router } from 'expo-router';
import truncate from 'lodash/truncate';
import { Fragment } from 'react';
import { Button, IconButton } from '@/src/components/button';
import { Icon } from '@/src/components/icon';
import { Chip } from '@/src/components/inputs/chips';
import { Checkbox } from '@/src/components/inputs/toggle';
import { Inline, layout } from '@/src/components/layout';
import { showMenu } from '@/src/components/overlays/prompts';
import { Text } from '@/src/components/text';
import { dotted } from '@/src/i18n/format';
import { space } from '@/src/theme';
import { folderPath, wayTo } from '../places';
import { useStrings } from './strings';
import type { IconAction, ItemActions } from './use-item-actions';
import type { Picked } from './use-picked';

const LONGEST_CRUMB = 22;

const crumbOf = (name: string) => truncate(name, { length: LONGEST_CRUMB, omission: '…' });

const radioIcon = (isChosen: boolean) => (isChosen ? 'radio-button-on' : 'radio-button-off');

export function Breadcrumbs({ folder }: { folder: Folder }) {
  const t = useStrings();
  if (folder.trail.length === 0) return null;
  return (
    <Inline wrap gap="none" role="navigation" aria-label={t('path')}>
      {wayTo(folder).map(({ id, name }) =>
        id === folder.id ? (
          <Text
            key={id}
            variant="second"
            numberOfLines={1}
            aria-current
            style={[layout.shrink, { marginLeft: space.sm }]}
          >
            {crumbOf(name)}
          </Text>
        ) : (
          <Fragment key={id}>
            <Button
              small
              kind="quiet"
              label={crumbOf(name)}
              onPress={() => router.push(folderPath({ ...folder, id }))}
            />
            <Icon name="chevron-forward" size={12} />
          </Fragment>
        ),
      )}
    </Inline>
  );
}

export function SortChip({ value, onChange }: { value: ItemSort; onChange: (sort: ItemSort) => void }) {
  const t = useStrings();
  const choose = () =>
    showMenu(
      t('sort'),
      itemSorts.map((sort) => ({
        label: t(sort),
        icon: radioIcon(sort === value),
        onPress: () => onChange(sort),
      })),
    );
  return <Chip icon="swap-vertical" label={t(value)} onPress={choose} />;
}

interface AudienceProps {
  partners: Share[];
  value: Share | undefined;
  onChange: (share: Share | undefined) => void;
}

/** Picks the one partner, or all, for whom the host's uploads, drops and new folders are. */
export function AudienceChip({ partners, value, onChange }: AudienceProps) {
  const t = useStrings();
  const choose = () =>
    showMenu(t('uploadFor'), [
      { label: t('allPartners'), icon: radioIcon(!value), onPress: () => onChange(undefined) },
      ...partners.map((share): IconAction => ({
        label: dotted(share.partnerName !== share.partnerEmail && share.partnerName, share.partnerEmail),
        icon: radioIcon(share.id === value?.id),
        onPress: () => onChange(share),
      })),
    ]);
  return (
    <Chip
      chosen={value !== undefined}
      icon={value ? 'lock-closed' : 'people-outline'}
      trailingIcon="chevron-down"
      label={t('addFor', { name: value?.partnerName ?? t('allPartners') })}
      onPress={choose}
    />
  );
}

export function SelectionBar({
  picked,
  actions,
  isTable,
}: {
  picked: Picked;
  actions: ItemActions;
  isTable: boolean;
}) {
  const t = useStrings();
  const { items } = picked;
  const offered: IconAction[] = [
    { label: t('download'), icon: 'download-outline', onPress: () => actions.download(items) },
    ...actions.changesTo(items),
  ];

  return (
    <Inline gap={isTable ? 'sm' : 'none'}>
      {!isTable && <Checkbox label={t('selectAll')} value={picked.hasAll} onChange={picked.setAll} />}
      <Text variant="button" tone="green" style={layout.grow}>
        {t('selected', { count: items.length })}
      </Text>
      {items.length > 0 &&
        offered.map((action) =>
          isTable ? (
            <Button key={action.label} small kind="outline" {...action} />
          ) : (
            <IconButton key={action.label} {...action} />
          ),
        )}
      <IconButton plain icon="close" label={t('endSelecting')} onPress={picked.stop} />
    </Inline>
  );
}
