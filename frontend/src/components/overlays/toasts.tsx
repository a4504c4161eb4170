import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTransient, messageOf } from '@/src/api/api-error';
import { currentMemberId } from '@/src/api/session';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { common } from '@/src/i18n/common';
import { corner, palette, space, tones } from '@/src/theme';
import { observable, useObservable } from '@/src/utils/observable';
import { Button, IconButton, type Action } from '../button';
import { Icon } from '../icon';
import { Inline, layout } from '../layout';
import { Text } from '../text';
import { Appear } from './appear';

const icons = {
  green: 'checkmark-circle',
  amber: 'time',
  blue: 'notifications',
  red: 'alert-circle',
} as const;
const MOST_SHOWN = 3;

interface Toast {
  text: string;
  tone: keyof typeof icons;
  action?: Action;
}

const shown = observable<Toast[]>([]);

const dismiss = (gone: Toast) => shown.set(shown.get().filter((item) => item !== gone));

export const clearToasts = () => shown.set([]);

export function toast(text: string, { tone = 'green', action }: Partial<Toast> = {}) {
  const item = { text, tone, action };
  shown.set([...shown.get().filter((other) => other.text !== text), item].slice(-MOST_SHOWN));
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  setTimeout(() => dismiss(item), action || tone === 'red' ? 8000 : 3000);
}

/** A retry is offered only to `authorId`, the member who began the work. */
export function toastError(error: unknown, retry?: () => unknown, authorId = currentMemberId()) {
  const mayRetry = retry && isTransient(error) && authorId === currentMemberId();
  toast(messageOf(error), {
    tone: 'red',
    action: mayRetry ? { label: common('retry'), onPress: retry } : undefined,
  });
}

export const withdrawRetry = (retry: () => unknown) =>
  shown.set(shown.get().filter(({ action }) => action?.onPress !== retry));

/** Runs work that no form or button state covers. A failure shows a toast with a retry. */
export function attempt(work: () => Promise<unknown>): Promise<unknown> {
  const authorId = currentMemberId();
  return work().catch((error: unknown) => toastError(error, () => attempt(work), authorId));
}

function ToastCard({ item }: { item: Toast }) {
  const { text, tone, action } = item;
  return (
    <Appear style={[styles.slot, !action && styles.untouchable]}>
      <Inline
        role={tone === 'red' ? 'alert' : 'status'}
        style={[styles.toast, { borderColor: tones[tone].edge }]}
      >
        <Icon name={icons[tone]} tone={tone} />
        <Text numberOfLines={4} style={[layout.grow, styles.text]}>
          {text}
        </Text>
        {action && (
          <Inline gap="none">
            <Button
              small
              kind="outline"
              tone={tone}
              label={action.label}
              onPress={() => {
                dismiss(item);
                action.onPress();
              }}
            />
            <IconButton plain icon="close" label={common('close')} onPress={() => dismiss(item)} />
          </Inline>
        )}
      </Inline>
    </Appear>
  );
}

export function Toasts() {
  const bottom = useSafeAreaInsets().bottom + (useIsWide() ? space.xl : 78);
  return (
    <View aria-live="polite" style={[styles.stack, { bottom }]}>
      {useObservable(shown).map((item) => (
        <ToastCard key={item.text} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  slot: { width: '100%', maxWidth: 460 },
  untouchable: { pointerEvents: 'none' },
  toast: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: corner.md,
    borderWidth: 1,
    backgroundColor: palette.opaque,
  },
  text: { marginVertical: space.md },
});
