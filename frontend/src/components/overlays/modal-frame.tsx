import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, palette, space } from '@/src/theme';
import { layout } from '../layout';
import { FaultsContext } from '../scroll-area';
import { Appear } from './appear';

interface Props {
  label: string;
  maxWidth?: number;
  onClose: () => void;
  /** Drawn over the whole window, above the panel. */
  above?: ReactNode;
  children: ReactNode;
}

/** How a text box tells the panel around it that it has been typed in. */
export const TypingContext = createContext<((hasTyped: true) => void) | undefined>(undefined);

// On the web, Modal notes its opener too late: a box with `autoFocus` has the focus by then.
function useFocusReturn() {
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  );
  useEffect(() => () => opener?.focus(), [opener]);
}

/** A centred panel. Escape and Android's back button close it, as a tap outside does until it is typed in. */
export function ModalFrame({ label, maxWidth = 380, onClose, above, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const [hasTyped, setHasTyped] = useState(false);
  useFocusReturn();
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
          <Appear style={[styles.panel, { maxWidth }]}>
            <FaultsContext value={undefined}>
              <TypingContext value={setHasTyped}>{children}</TypingContext>
            </FaultsContext>
          </Appear>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={hasTyped ? () => Keyboard.dismiss() : onClose}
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
