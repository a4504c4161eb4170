import type { TransferPreview } from '@pabal/contract/transfers/records';
import { Capsule } from '@/src/components/capsule';
import { Card, Section } from '@/src/components/card';
import { prompt, QuestionPanel } from '@/src/components/overlays/prompts';
import { Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { dotted } from '@/src/i18n/format';
import { useSendStrings } from './send-strings';

function NameList({ title, lines }: { title: string; lines: { name: string; second: string }[] }) {
  if (lines.length === 0) return null;
  return (
    <Section title={title} count={lines.length}>
      <Card>
        {lines.map(({ name, second }, index) => (
          <Text key={index}>
            {name} {second !== name && <Text variant="second">{second}</Text>}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

function SendQuestion({
  preview,
  onAnswer,
}: {
  preview: TransferPreview;
  onAnswer: (agreed: boolean) => void;
}) {
  const t = useSendStrings();
  const { title, docNumber, version, latestVersion, fileNames, recipients, leftOut, merged } = preview;
  return (
    <QuestionPanel
      icon="paper-plane-outline"
      title={t('confirmTitle', { count: recipients.length })}
      text={t('confirmText')}
      action={t('send')}
      onAnswer={onAnswer}
    >
      <Row
        title={title}
        capsules={
          <>
            <Capsule tone="green" label={t('versionNumber', { version })} />
            {version < latestVersion && (
              <Capsule tone="amber" label={t('notLatest', { version: latestVersion })} />
            )}
          </>
        }
      >
        <Text variant="second">{dotted(docNumber, ...fileNames)}</Text>
      </Row>
      {merged > 0 && <Text variant="second">{t('merged', { count: merged })}</Text>}
      <NameList
        title={t('leftOut')}
        lines={leftOut.map(({ name, reason }) => ({ name, second: t(reason) }))}
      />
      <NameList
        title={t('recipients')}
        lines={recipients.map(({ name, email }) => ({ name, second: email ?? t('onPabal') }))}
      />
    </QuestionPanel>
  );
}

/** Shows the version and each recipient's name. Resolves with whether to send. */
export const confirmSending = (preview: TransferPreview) =>
  prompt<boolean>((answer) => <SendQuestion preview={preview} onAnswer={answer} />);
