import { Button, type Action } from '../button';
import { confirm } from './prompts';

interface Props extends Action {
  question: { title: string; text?: string };
  busy: boolean;
}

/** For what cannot be undone: it asks first, and the answer that agrees repeats its label. */
export function ConfirmButton({ question, onPress, ...button }: Props) {
  const ask = async () => (await confirm({ ...question, action: button.label, danger: true })) && onPress();
  return <Button kind="outline" tone="red" {...button} onPress={ask} />;
}
