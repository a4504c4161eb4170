import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState, type TouchEvent } from 'react';
import { View } from 'react-native';
import { recentred, type ZoomAreaProps } from './page-layout';

const WHEEL_PER_DOUBLING = 300;

function spreadOf({ touches }: TouchEvent) {
  const [one, other] = Array.from(touches);
  return one && other && Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY);
}

/** Scrolls both ways, and zooms by a pinch or by the wheel with Ctrl, as a touchpad also sends it. */
export function ZoomArea({ ref, label, viewport, content, onScroll, onPinch, children }: ZoomAreaProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const last = useRef({ x: 0, y: 0, content });
  const [pinch, setPinch] = useState<{ from: number; to: number }>();
  useImperativeHandle(ref, () => ({ scrollTo: (top) => scroller.current?.scrollTo({ top }) }));

  useLayoutEffect(() => {
    const before = last.current;
    const x = recentred(before.x, viewport.width, before.content.width, content.width);
    const y = recentred(before.y, viewport.height, before.content.height, content.height);
    last.current = { x, y, content };
    scroller.current?.scrollTo(x, y);
  }, [content, viewport]);

  // React's own wheel listener is passive, and so cannot keep the whole page from zooming.
  useEffect(() => {
    const element = scroller.current;
    function zoom(event: WheelEvent) {
      if (!event.ctrlKey) return;
      event.preventDefault();
      onPinch(2 ** (-event.deltaY / WHEEL_PER_DOUBLING));
    }
    element?.addEventListener('wheel', zoom, { passive: false });
    return () => element?.removeEventListener('wheel', zoom);
  }, [onPinch]);

  function followTouches(event: TouchEvent) {
    const spread = spreadOf(event);
    if (pinch && !spread) onPinch(pinch.to / pinch.from);
    setPinch(spread ? { from: pinch?.from ?? spread, to: spread } : undefined);
  }

  return (
    <div
      ref={scroller}
      role="region"
      aria-label={label}
      tabIndex={0}
      onScroll={({ currentTarget: { scrollLeft: x, scrollTop: y } }) => {
        last.current = { x, y, content };
        onScroll(y);
      }}
      onTouchStart={followTouches}
      onTouchMove={followTouches}
      onTouchEnd={followTouches}
      onTouchCancel={followTouches}
      style={{
        position: 'absolute',
        inset: 0,
        overflowX: content.width > viewport.width ? 'auto' : 'hidden',
        overflowY: content.height > viewport.height ? 'auto' : 'hidden',
        touchAction: 'pan-x pan-y',
        scale: pinch && pinch.to / pinch.from,
      }}
    >
      <View style={content}>{children}</View>
    </div>
  );
}
