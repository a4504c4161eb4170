import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, palette, space } from '@/src/theme';
import { layout } from '../layout';
import { Appear } from './appear';

interface Props {
  label: string;
  maxWidth?: number;
  onClose: () => void;
  /** Drawn over the whole window, above the panel. */
  above?: ReactNode;
  children: ReactNode;
}

/** A centred panel. Escape, Android's back button and a tap outside all close it. */
export function ModalFrame({ label, maxWidth = 380, onClose, above, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.grow, styles.scrim]}>
        <View
          style={[layout.grow, layout.centered, styles.margins, { marginTop: top, marginBottom: bottom }]}
        >
          <Appear style={[styles.panel, { maxWidth }]}>{children}</Appear>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  margins: { padding: space.lg },
  panel: {
    zIndex: 1,
    width: '100%',
    maxHeight: '100%',
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.opaque,
  },
});
