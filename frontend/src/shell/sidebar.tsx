import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Brand } from '@/src/components/brand';
import { IconButton } from '@/src/components/button';
import { Badge } from '@/src/components/capsule';
import { Icon } from '@/src/components/icon';
import { layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { Bell } from '@/src/notifications/bell';
import { CompanySwitcher } from '@/src/orgs/company-switcher';
import { corner, palette, space, TOUCH_SIZE } from '@/src/theme';
import { goTo } from './go-to';
import type { Section } from './sections';
import { useStrings } from './strings';

const FOLDS_BELOW = 1100;

export function useFolding() {
  const isNarrow = useWindowDimensions().width < FOLDS_BELOW;
  const [chosen, setChosen] = useState<boolean>();
  const isFolded = chosen ?? isNarrow;
  return { isFolded, toggle: () => setChosen(!isFolded) };
}

function SectionItem({ section, isFolded }: { section: Section; isFolded: boolean }) {
  const t = useStrings();
  const { name, icon, hue, href, isActive, count, destinations } = section;
  const color = isActive ? hue : palette.inkSoft;

  return (
    <View>
      <Touchable
        role="link"
        aria-label={isFolded ? t(name) : undefined}
        aria-current={isActive}
        onPress={() => goTo(href)}
        style={[layout.inline, styles.item, isActive && { backgroundColor: `${hue}2E` }]}
        hoverStyle={!isActive && styles.hovered}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} size={20} color={color} />
        {!isFolded && (
          <Text variant="button" style={[layout.grow, { color }]}>
            {t(name)}
          </Text>
        )}
        <View style={isFolded && styles.cornerBadge}>
          <Badge count={count} />
        </View>
      </Touchable>
      {isActive &&
        !isFolded &&
        destinations.map((place) => (
          <Touchable
            key={place.name}
            role="link"
            aria-current={place.isActive}
            onPress={() => goTo(place.href)}
            style={[layout.inline, styles.item]}
            hoverStyle={styles.hovered}
          >
            <View style={[styles.dot, place.isActive && { backgroundColor: hue }]} />
            <Text
              variant={place.isActive ? 'button' : 'body'}
              style={[layout.grow, !place.isActive && styles.idle]}
            >
              {t(place.name)}
            </Text>
            <Badge count={place.count} />
          </Touchable>
        ))}
    </View>
  );
}

export function Sidebar({
  sections,
  isFolded,
  toggle,
}: { sections: Section[] } & ReturnType<typeof useFolding>) {
  const t = useStrings();
  return (
    <View
      role="navigation"
      aria-label={t('navigation')}
      style={[styles.sidebar, { width: isFolded ? 64 : 220 }]}
    >
      <View style={styles.brand}>
        <Brand markOnly={isFolded} />
      </View>
      {!isFolded && <CompanySwitcher />}
      <ScrollView contentContainerStyle={styles.items}>
        {sections.map((section) => (
          <SectionItem key={section.name} section={section} isFolded={isFolded} />
        ))}
      </ScrollView>
      <View style={!isFolded && [layout.inline, styles.foot]}>
        <Bell onPress={() => goTo('/notifications')} />
        <IconButton
          plain
          icon={isFolded ? 'chevron-forward' : 'chevron-back'}
          label={t(isFolded ? 'unfold' : 'fold')}
          onPress={toggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    gap: space.sm,
    padding: space.sm,
    borderRightWidth: 1,
    borderRightColor: palette.edge,
    backgroundColor: palette.bar,
  },
  brand: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  items: { gap: space.xs },
  item: { minHeight: TOUCH_SIZE, gap: space.md, paddingHorizontal: 14, borderRadius: corner.md },
  hovered: { backgroundColor: palette.rule },
  cornerBadge: { position: 'absolute', top: 0, right: 0 },
  dot: { width: 6, height: 6, marginHorizontal: 7, borderRadius: 3, backgroundColor: palette.edge },
  idle: { color: palette.inkSoft },
  foot: { justifyContent: 'space-between' },
});
