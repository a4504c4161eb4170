import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { space } from '@/src/theme';
import { layout } from '../layout';
import { ScrollArea } from '../scroll-area';
import { Loaded, type Loadable } from '../states';
import { ScreenHead, type HeadProps } from './screen-head';

interface Props extends HeadProps {
  maxWidth?: number;
  /** Stays in view under the content. */
  footer?: ReactNode;
}

/** A head over content that scrolls. */
export function Screen({ maxWidth = 960, footer, children, ...head }: Props & { children: ReactNode }) {
  const content = useRef<ScrollView>(null);
  const column = [styles.column, { maxWidth }];
  return (
    <View style={layout.grow}>
      <View style={column}>
        <ScreenHead {...head} onDoubleTap={() => content.current?.scrollTo({ y: 0, animated: false })} />
      </View>
      <ScrollArea scroller={content} tabIndex={0} contentContainerStyle={[column, styles.content]}>
        {children}
      </ScrollArea>
      {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

/** One record. Its head stays while it loads or fails. */
export function DetailScreen<Data>({
  query,
  children,
  ...screen
}: Props & { query: Loadable<Data>; children: (data: Data) => ReactNode }) {
  return (
    <Screen {...screen}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
