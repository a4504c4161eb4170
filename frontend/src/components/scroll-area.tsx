import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from '@/src/theme';

interface Faults {
  /** The fields that show an error. */
  fields: Set<View>;
  revealFirst: () => Promise<void>;
}

export const FaultsContext = createContext<Faults | undefined>(undefined);

/** Scrolls to the first faulty field after each submit. */
export function useRevealFault(submitCount: number) {
  const faults = use(FaultsContext);
  useEffect(() => void (submitCount > 0 && faults?.revealFirst()), [submitCount, faults]);
}

const topOf = (view: View) => new Promise<number>((resolve) => view.measureInWindow((_x, y) => resolve(y)));

/** A page's scrolling content, which can bring the first faulty field of its form into view. */
export function ScrollArea({
  scroller,
  children,
  ...rest
}: ScrollViewProps & { scroller: RefObject<ScrollView | null> }) {
  const origin = useRef<View>(null);
  const [faults] = useState((): Faults => {
    const fields = new Set<View>();
    return {
      fields,
      async revealFirst() {
        if (!origin.current || fields.size === 0) return;
        const [start, ...tops] = await Promise.all([topOf(origin.current), ...[...fields].map(topOf)]);
        scroller.current?.scrollTo({ y: Math.min(...tops) - start - space.xl, animated: false });
      },
    };
  });

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...rest}
    >
      <View ref={origin} collapsable={false} style={styles.origin} />
      <FaultsContext value={faults}>{children}</FaultsContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0 } });
