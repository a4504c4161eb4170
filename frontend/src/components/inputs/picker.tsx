import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/src/api/connection';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useCommon } from '@/src/i18n/common';
import { corner, palette, space } from '@/src/theme';
import { Button } from '../button';
import { Icon, IconCircle, type IconName } from '../icon';
import { layout } from '../layout';
import { Dialog } from '../overlays/dialog';
import { EmptyState } from '../states';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Chip, ChipGroup } from './chips';
import { FieldButton } from './field-button';
import { Labelled, type InputProps, type Option } from './labelled';
import { keypads, TextBox } from './text-box';
import { CheckMark } from './toggle';

const MOST_CHIPS = 20;

export interface PickerOption extends Option {
  second?: string;
  icon?: IconName;
}

interface DialogProps {
  title: string;
  options: PickerOption[];
  chosen: string[];
  multiple?: boolean;
  onPick: (value: string) => void;
  onClose: () => void;
}

export function PickerDialog({ title, options, chosen, multiple, onPick, onClose }: DialogProps) {
  const t = useCommon();
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().normalize('NFC').toLowerCase();
  const matches = options.filter(({ label, second = '' }) =>
    `${label} ${second}`.toLowerCase().includes(wanted),
  );
  const whyNone = useIsOnline() ? 'nothingToChoose' : 'unreachable';

  function pickOnlyMatch() {
    const [only, another] = matches;
    if (!only || another) return;
    setTyped('');
    // Enter also puts a phone's keyboard away, so it must not undo the tap before it.
    if (!(multiple && chosen.includes(only.value))) onPick(only.value);
  }

  return (
    <Dialog
      scrolls={false}
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('done')} onPress={onClose} />}
    >
      <TextBox
        {...keypads.verbatim}
        hideLabel
        autoFocus={useIsWide()}
        icon="search"
        label={t('search')}
        placeholder={t('search')}
        value={typed}
        onChange={setTyped}
        onSubmit={pickOnlyMatch}
      />
      <FlatList
        data={matches}
        extraData={chosen}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t(options.length > 0 ? 'noMatch' : whyNone)} />
        }
        renderItem={({ item: { value, label, second, icon } }) => (
          <Touchable
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(value)}
            onPress={() => onPick(value)}
            style={[layout.inline, styles.option]}
            hoverStyle={styles.hovered}
          >
            {icon && <IconCircle name={icon} />}
            <View style={layout.grow}>
              <Text variant="rowTitle">{label}</Text>
              {second ? <Text variant="second">{second}</Text> : null}
            </View>
            {multiple ? (
              <CheckMark checked={chosen.includes(value)} />
            ) : (
              chosen.includes(value) && <Icon name="checkmark" tone="green" />
            )}
          </Touchable>
        )}
      />
    </Dialog>
  );
}

/** One from a long, searchable list. */
export function Picker({
  options,
  value,
  onChange,
  ...labels
}: InputProps<string | undefined> & { options: PickerOption[] }) {
  const [isOpen, setIsOpen] = useState(false);

  function pick(picked: string) {
    setIsOpen(false);
    onChange(picked);
  }

  return (
    <Labelled {...labels}>
      <FieldButton
        {...labels}
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          title={labels.label}
          options={options}
          chosen={value ? [value] : []}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Labelled>
  );
}

/** Several from a long, searchable list, in the order that they were picked. */
export function MultiPicker({
  options,
  numbered,
  value = [],
  onChange,
  ...labels
}: InputProps<string[]> & { options: PickerOption[]; numbered?: boolean }) {
  const t = useCommon();
  const [isOpen, setIsOpen] = useState(false);
  // No options at all means that they are still loading.
  const unknownName = options.length > 0 ? t('unavailable') : '…';
  const toggle = (picked: string) =>
    onChange(value.includes(picked) ? value.filter((other) => other !== picked) : [...value, picked]);

  return (
    <Labelled {...labels}>
      <FieldButton {...labels} icon="add" onPress={() => setIsOpen(true)} />
      {value.length > 0 && (
        <ChipGroup>
          {value.slice(0, MOST_CHIPS).map((picked, index) => {
            const name = options.find((option) => option.value === picked)?.label ?? unknownName;
            return (
              <Chip
                key={picked}
                chosen
                aria-label={t('remove', { name })}
                label={numbered ? `${index + 1}. ${name}` : name}
                trailingIcon="close"
                onPress={() => toggle(picked)}
              />
            );
          })}
          {value.length > MOST_CHIPS && (
            <Text variant="second">{t('andMore', { count: value.length - MOST_CHIPS })}</Text>
          )}
        </ChipGroup>
      )}
      {isOpen && (
        <PickerDialog
          multiple
          title={labels.label}
          options={options}
          chosen={value}
          onPick={toggle}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  list: { height: 340 },
  option: {
    minHeight: 52,
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.md,
  },
  hovered: { backgroundColor: palette.rule },
});
