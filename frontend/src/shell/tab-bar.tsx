import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/src/components/capsule';
import { Icon } from '@/src/components/icon';
import { layout } from '@/src/components/layout';
import { Sideways } from '@/src/components/sideways';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { palette, space, tones, TOUCH_SIZE } from '@/src/theme';
import { goTo } from './go-to';
import type { Section } from './sections';
import { useStrings } from './strings';

export function TabBar({ sections }: { sections: Section[] }) {
  const t = useStrings();
  return (
    <View
      role="navigation"
      aria-label={t('navigation')}
      style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      {sections.map(({ name, icon, href, isActive, count }) => {
        const color = isActive ? tones.green.ink : palette.inkFaint;
        return (
          <Touchable
            key={name}
            role="link"
            aria-current={isActive}
            onPress={() => goTo(href)}
            style={[layout.grow, layout.centered, styles.tab]}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
            <Text variant="capsule" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
              {t(name)}
            </Text>
            <View style={styles.badge}>
              <Badge count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** On a phone, the other destinations of a section that has no page of its own. */
export function DestinationStrip({ sections }: { sections: Section[] }) {
  const t = useStrings();
  const pathname = usePathname();
  const section = sections.find(
    ({ href, destinations }) =>
      href === destinations[0]?.href && destinations.some((place) => place.href === pathname),
  );
  if (!section || section.destinations.length < 2) return null;

  return (
    <Sideways
      role="navigation"
      aria-label={t(section.name)}
      showsEnd={section.destinations.at(-1)?.isActive}
      style={styles.strip}
      contentContainerStyle={styles.places}
    >
      {section.destinations.map(({ name, href, isActive, count }) => (
        <Touchable
          key={name}
          role="link"
          aria-current={isActive}
          onPress={() => goTo(href)}
          style={[layout.inline, layout.centered, styles.place, isActive && { borderColor: section.hue }]}
        >
          <Text
            variant="button"
            style={[styles.placeName, { color: isActive ? section.hue : palette.inkFaint }]}
          >
            {t(name)}
          </Text>
          <Badge count={count} />
        </Touchable>
      ))}
    </Sideways>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.edge,
    backgroundColor: palette.bar,
  },
  tab: { height: 66, gap: 2 },
  badge: { position: 'absolute', top: 6, left: '55%' },
  strip: { borderBottomWidth: 1, borderBottomColor: palette.edge, backgroundColor: palette.bar },
  places: { flexGrow: 1, paddingHorizontal: space.xs },
  place: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE + 2,
    gap: space.xs,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  placeName: { fontSize: 13 },
});
