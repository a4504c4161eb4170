import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView, ScrollView } from 'react-native-gesture-handler';
import { layout } from '@/src/components/layout';
import { recentred, type ZoomAreaProps } from './page-layout';

/** Scrolls both ways. A pinch stretches what is there, and the pages are laid out again when it ends. */
export function ZoomArea({ ref, label, viewport, content, onScroll, onPinch, children }: ZoomAreaProps) {
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const last = useRef({ x: 0, y: 0, content });
  const [scale, setScale] = useState(1);
  useImperativeHandle(ref, () => ({ scrollTo: (y) => down.current?.scrollTo({ y, animated: false }) }));

  function keepPlace() {
    const { x, y, content: before } = last.current;
    last.current.content = content;
    across.current?.scrollTo({
      x: recentred(x, viewport.width, before.width, content.width),
      animated: false,
    });
    down.current?.scrollTo({
      y: recentred(y, viewport.height, before.height, content.height),
      animated: false,
    });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate((event) => setScale(event.scale))
    .onEnd((event) => onPinch(event.scale))
    .onFinalize(() => setScale(1));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={layout.grow}>
          <ScrollView
            ref={down}
            aria-label={label}
            nestedScrollEnabled
            style={{ transform: [{ scale }] }}
            onScroll={({ nativeEvent }) => onScroll((last.current.y = nativeEvent.contentOffset.y))}
          >
            <ScrollView
              ref={across}
              horizontal
              onScroll={({ nativeEvent }) => (last.current.x = nativeEvent.contentOffset.x)}
            >
              <View style={content} onLayout={keepPlace}>
                {children}
              </View>
            </ScrollView>
          </ScrollView>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
