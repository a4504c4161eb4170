import { useState } from 'react';
import { ApiError, messageOf } from '@/src/api/api-error';
import type { IconName } from '../icon';
import { TextBox } from '../inputs/text-box';
import { prompt, QuestionPanel } from './prompts';

interface TextQuestion {
  title: string;
  text?: string;
  label: string;
  action: string;
  icon?: IconName;
  danger?: boolean;
  initial?: string;
  multiline?: boolean;
  /** If it throws, the dialog stays open with the message and the text. */
  save: (value: string) => Promise<unknown>;
}

function TextPanel({
  label,
  initial = '',
  multiline,
  save,
  onClose,
  icon = 'create-outline',
  ...question
}: TextQuestion & { onClose: (saved: boolean) => void }) {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function submit() {
    if (busy) return;
    setBusy(true);
    try {
      await save(value);
      onClose(true);
    } catch (thrown) {
      setError(Object.values(thrown instanceof ApiError ? thrown.fields : {})[0] ?? messageOf(thrown));
      setBusy(false);
    }
  }

  return (
    <QuestionPanel
      {...question}
      icon={icon}
      busy={busy}
      onAnswer={(agreed) => (agreed ? void submit() : onClose(false))}
    >
      <TextBox
        autoFocus
        label={label}
        multiline={multiline}
        value={value}
        onChange={setValue}
        error={error}
        onSubmit={() => void submit()}
      />
    </QuestionPanel>
  );
}

/** Asks for one text, such as a new name or a reason. Resolves with whether it was saved. */
export const askText = (question: TextQuestion) =>
  prompt<boolean>((answer) => <TextPanel {...question} onClose={answer} />);
