import { useEffect, useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCommon } from '@/src/i18n/common';
import { space } from '@/src/theme';
import { observable, useObservable } from '@/src/utils/observable';
import { IconButton } from '../button';
import { Inline, layout } from '../layout';
import { Text } from '../text';
import { ModalFrame } from './modal-frame';
import { Prompts } from './prompts';
import { Toasts } from './toasts';

const openDialogs = observable<string[]>([]);

/** Toasts and questions are drawn by the dialog in front, because iOS shows nothing that is outside it. */
export function Overlays({ dialogId }: { dialogId?: string }) {
  if (useObservable(openDialogs).at(-1) !== dialogId) return null;
  return (
    <>
      <Toasts />
      <Prompts />
    </>
  );
}

interface Props {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** Off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, footer, scrolls = true, children }: Props) {
  const t = useCommon();
  const id = useId();
  useEffect(() => {
    openDialogs.set([...openDialogs.get(), id]);
    return () => openDialogs.set(openDialogs.get().filter((other) => other !== id));
  }, [id]);

  return (
    <ModalFrame label={title} maxWidth={520} onClose={onClose} above={<Overlays dialogId={id} />}>
      <Inline>
        <Text variant="dialogTitle" role="heading" aria-level={2} numberOfLines={2} style={layout.grow}>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </Inline>
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
