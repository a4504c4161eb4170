import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, palette, space, tones, type Tone } from '@/src/theme';
import type { Actions } from './button';
import { Icon, IconCircle, type IconName } from './icon';
import { Inline, layout } from './layout';
import { MenuButton } from './overlays/prompts';
import { Text } from './text';
import { Touchable } from './touchable';

export interface RowProps {
  title: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  second?: ReactNode;
  capsules?: ReactNode;
  date?: string;
  figure?: string | number;
  caption?: string;
  /** Table columns after the title, for a PC. See `TableCell`. */
  cells?: ReactNode;
  selected?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  /** Controls of their own, before and after the part that `onPress` covers. */
  before?: ReactNode;
  after?: ReactNode;
  menu?: Actions;
  children?: ReactNode;
}

export function Row({ selected, onPress, onLongPress, before, after, menu, ...content }: RowProps) {
  const [isHovered, setIsHovered] = useState(false);
  const body = <RowBody {...content} />;
  return (
    <View
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[layout.inline, styles.row, onPress && isHovered && styles.hovered, selected && styles.selected]}
    >
      {before}
      {onPress ? (
        <Touchable aria-current={selected} onPress={onPress} onLongPress={onLongPress} style={styles.main}>
          {body}
          {!after && !menu && <Icon name="chevron-forward" size={16} color={palette.inkFaint} />}
        </Touchable>
      ) : (
        <View style={styles.main}>{body}</View>
      )}
      {after ? (
        <Inline gap="xs" style={!menu && styles.after}>
          {after}
        </Inline>
      ) : null}
      {menu && (
        <MenuButton plain name={typeof content.title === 'string' ? content.title : ''} actions={menu} />
      )}
    </View>
  );
}

function RowBody({
  title,
  icon,
  tone,
  leading,
  second,
  capsules,
  date,
  figure,
  caption,
  cells,
  children,
}: RowProps) {
  return (
    <>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} />)}
      <View style={[layout.grow, styles.lines]}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {second ? (
          <Text variant="second" numberOfLines={2}>
            {second}
          </Text>
        ) : null}
        {children}
        {Boolean(capsules || date) && (
          <Inline wrap style={styles.meta}>
            {capsules}
            {date ? (
              <Text variant="meta" numberOfLines={1}>
                {date}
              </Text>
            ) : null}
          </Inline>
        )}
      </View>
      {cells}
      {figure !== undefined && (
        <View style={styles.figure}>
          <Text variant="rowTitle">{figure}</Text>
          {caption ? <Text variant="meta">{caption}</Text> : null}
        </View>
      )}
    </>
  );
}

/** A column of a table row or of its head. Give both the same width. */
export function TableCell({
  width,
  head,
  children,
}: {
  width: number;
  head?: boolean;
  children?: ReactNode;
}) {
  return (
    <Inline wrap gap="xs" style={{ width }}>
      {typeof children === 'string' ? (
        <Text variant={head ? 'label' : 'second'} numberOfLines={2} style={layout.shrink}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: corner.md, borderWidth: 1, borderColor: palette.edge, backgroundColor: palette.panel },
  selected: { borderColor: tones.green.ink, backgroundColor: palette.picked },
  hovered: { backgroundColor: palette.hover },
  main: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.md,
  },
  lines: { gap: 2 },
  meta: { marginTop: 2, gap: 6 },
  figure: { alignItems: 'flex-end' },
  after: { paddingRight: space.sm },
});
