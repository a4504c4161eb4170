import { ordinal } from '@pabal/contract/core/fields';
import { useState } from 'react';
import { TextBox } from '@/src/components/inputs/text-box';
import { prompt, QuestionPanel } from '@/src/components/overlays/prompts';
import { useStrings } from './strings';

function PageQuestion({ count, onAnswer }: { count: number; onAnswer: (page?: number) => void }) {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function submit() {
    const { data: page } = ordinal(count).safeParse(typed);
    if (page) onAnswer(page);
    else setError(t('noSuchPage'));
  }

  return (
    <QuestionPanel
      icon="documents-outline"
      title={t('goToPage')}
      action={t('go')}
      onAnswer={(agreed) => (agreed ? submit() : onAnswer())}
    >
      <TextBox
        autoFocus
        inputMode="numeric"
        label={t('pageNumber', { count })}
        value={typed}
        error={error}
        onChange={setTyped}
        onSubmit={submit}
      />
    </QuestionPanel>
  );
}

export const askPage = (count: number) =>
  prompt<number | undefined>((answer) => <PageQuestion count={count} onAnswer={answer} />);
