import { router } from 'expo-router';
import { use, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { usePageTitle } from '@/src/hooks/use-page-title';
import { useCommon } from '@/src/i18n/common';
import { space } from '@/src/theme';
import { Button, IconButton, type Action, type Actions } from '../button';
import { Inline, layout } from '../layout';
import { MenuButton } from '../overlays/prompts';
import { Text } from '../text';
import { BesideList } from './split-view';

const DOUBLE_TAP_MS = 450;

/** Goes back or, after a reload or a deep link, to the given route. */
export const goBack = (fallback: string) => (router.canGoBack() ? router.back() : router.replace(fallback));

export interface HeadProps {
  title: string;
  /** Shown in place of the title, which still names the browser's tab. */
  titleView?: ReactNode;
  second?: string;
  /** Shows a back button, which leads here when there is no earlier screen. */
  back?: string;
  /** The same, for a screen that a PC reaches from its sidebar. */
  phoneBack?: string;
  add?: Action | false;
  menu?: Actions;
  /** Other controls at the right. */
  tools?: ReactNode;
}

export function ScreenHead({
  title,
  titleView,
  second,
  back: alwaysBack,
  phoneBack,
  add,
  menu,
  tools,
  onDoubleTap,
}: HeadProps & { onDoubleTap?: () => void }) {
  const t = useCommon();
  const isBesideList = use(BesideList);
  const back = useIsWide() ? alwaysBack : (alwaysBack ?? phoneBack);
  const lastTap = useRef(0);
  usePageTitle(title);

  function tap() {
    if (Date.now() - lastTap.current < DOUBLE_TAP_MS) onDoubleTap?.();
    lastTap.current = Date.now();
  }

  return (
    <Inline gap="xs" style={styles.head}>
      {back && !isBesideList ? (
        <IconButton icon="chevron-back" label={t('back')} onPress={() => goBack(back)} />
      ) : null}
      <Pressable accessible={false} tabIndex={-1} onPress={tap} style={[layout.grow, styles.titles]}>
        {titleView || (
          <Text
            variant={back ? 'screenTitle' : 'title'}
            role="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {second ? (
          <Text variant="second" numberOfLines={1}>
            {second}
          </Text>
        ) : null}
      </Pressable>
      {tools}
      {add && <Button small icon="add" {...add} />}
      {menu && <MenuButton name={title} actions={menu} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 64, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  titles: { cursor: 'auto' },
  title: { userSelect: 'none' },
});
