import { Fragment, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { common, useCommon } from '@/src/i18n/common';
import { corner, palette, space } from '@/src/theme';
import { observable, useObservable } from '@/src/utils/observable';
import { Button, IconButton, type Action, type Actions } from '../button';
import { Icon, IconCircle, type IconName } from '../icon';
import { Column, Inline, layout } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { ModalFrame } from './modal-frame';

// iOS drops a picker or a dialog that is presented while the last one is still closing.
const CLOSING_MS = Platform.OS === 'ios' ? 300 : 0;

const waiting = observable<{ id: number; view: ReactNode; dismiss: () => void }[]>([]);
let lastId = 0;

/** Shows a view until it calls `answer` or is dismissed. Questions asked together wait their turn. */
export function prompt<Answer>(render: (answer: (value: Answer) => void) => ReactNode) {
  return new Promise<Answer | undefined>((resolve) => {
    const id = ++lastId;
    function answer(value?: Answer) {
      waiting.set(waiting.get().filter((other) => other.id !== id));
      setTimeout(() => resolve(value), CLOSING_MS);
    }
    waiting.set([...waiting.get(), { id, view: render(answer), dismiss: answer }]);
  });
}

export const isPrompting = () => waiting.get().length > 0;

export const dismissPrompts = () => waiting.get().forEach(({ dismiss }) => dismiss());

/** Unlike dismissing, it lets nothing that waits for an answer go on. */
export const clearPrompts = () => waiting.set([]);

export function Prompts() {
  const [first] = useObservable(waiting);
  return first && <Fragment key={first.id}>{first.view}</Fragment>;
}

interface Question {
  title: string;
  text?: string;
  /** The label of the button that agrees. */
  action: string;
  icon?: IconName;
  danger?: boolean;
}

interface PanelProps extends Question {
  busy?: boolean;
  onAnswer: (agreed: boolean) => void;
  children?: ReactNode;
}

export function QuestionPanel({ title, text, action, icon, danger, busy, onAnswer, children }: PanelProps) {
  const tone = danger ? 'red' : 'green';
  return (
    <ModalFrame label={title} onClose={() => onAnswer(false)}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.question}>
        <Column gap="sm" style={layout.centered}>
          <IconCircle name={icon ?? (danger ? 'warning-outline' : 'help')} size={56} tone={tone} />
          <Text variant="dialogTitle" role="heading" aria-level={2} centered style={styles.line}>
            {title}
          </Text>
          {text ? (
            <Text centered style={[styles.line, styles.soft]}>
              {text}
            </Text>
          ) : null}
        </Column>
        {children}
      </ScrollView>
      <Inline>
        <Button grow kind="outline" tone="grey" label={common('cancel')} onPress={() => onAnswer(false)} />
        <Button grow tone={tone} label={action} busy={busy} onPress={() => onAnswer(true)} />
      </Inline>
    </ModalFrame>
  );
}

export const confirm = (question: Question) =>
  prompt<boolean>((answer) => <QuestionPanel {...question} onAnswer={answer} />).then(Boolean);

const offered = (actions: Actions) => actions.filter((action) => !!action);

export async function showMenu(title: string, actions: Actions) {
  const chosen = await prompt<Action | undefined>((answer) => (
    <ModalFrame label={title} onClose={() => answer(undefined)}>
      <Text variant="dialogTitle" numberOfLines={2}>
        {title}
      </Text>
      <ScrollView>
        {offered(actions).map((action) => (
          <Touchable
            key={action.label}
            onPress={() => answer(action)}
            style={[layout.inline, styles.item]}
            hoverStyle={styles.hovered}
          >
            {action.icon && <Icon name={action.icon} size={20} tone={action.tone ?? 'green'} />}
            <Text variant="rowTitle" tone={action.tone} style={layout.grow}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <Button kind="outline" tone="grey" label={common('close')} onPress={() => answer(undefined)} />
    </ModalFrame>
  ));
  return chosen?.onPress();
}

/** The "more" button of a row or a screen. With nothing to offer, it shows nothing. */
export function MenuButton({ name, actions, plain }: { name: string; actions: Actions; plain?: boolean }) {
  const t = useCommon();
  if (offered(actions).length === 0) return null;
  return (
    <IconButton
      plain={plain}
      icon="ellipsis-vertical"
      label={t('actionsFor', { name })}
      onPress={() => showMenu(name, actions)}
    />
  );
}

const styles = StyleSheet.create({
  question: { gap: space.md, paddingVertical: space.xs },
  line: { maxWidth: '100%' },
  soft: { color: palette.inkSoft },
  item: { minHeight: 48, gap: space.md, paddingHorizontal: space.sm, borderRadius: corner.md },
  hovered: { backgroundColor: palette.rule },
});
