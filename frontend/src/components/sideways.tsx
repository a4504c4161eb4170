import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** A line of controls that scrolls under a thumb. It `showsEnd` when the last of them is the chosen one. */
export function Sideways({ showsEnd, style, ...rest }: ScrollViewProps & { showsEnd?: boolean }) {
  const line = useRef<ScrollView>(null);
  const [length, setLength] = useState(0);
  useEffect(() => void (showsEnd && line.current?.scrollToEnd({ animated: false })), [showsEnd, length]);

  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => setLength(width)}
      style={[styles.line, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 0, flexShrink: 0 } });
