import { transfersApi } from '@pabal/contract/transfers';
import type { Transfer } from '@pabal/contract/transfers/records';
import { Button } from '@/src/components/button';
import { Inline } from '@/src/components/layout';
import { confirm, showMenu } from '@/src/components/overlays/prompts';
import { toast } from '@/src/components/overlays/toasts';
import { Text } from '@/src/components/text';
import { saveDownload } from '@/src/files/save';
import { useAction } from '@/src/hooks/use-action';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useLanguage } from '@/src/i18n';
import { useFormat } from '@/src/i18n/format';
import { useChaseStrings } from './chase-strings';

export function ChaseButtons({ transfer: { id, actions, remindedAt } }: { transfer: Transfer }) {
  const t = useChaseStrings();
  const format = useFormat();
  const input = { id, language: useLanguage() };
  const grow = !useIsWide();
  const remind = useAction(transfersApi.remind, { onDone: ({ count }) => toast(t('reminded', { count })) });

  async function askToRemind() {
    const question = { title: t('remindTitle'), text: t('remindText'), action: t('remind') };
    if (await confirm({ ...question, icon: 'notifications-outline' })) remind.run({ id });
  }

  const chooseExport = () =>
    showMenu(t('export'), [
      {
        label: t('exportList'),
        icon: 'grid-outline',
        onPress: () => saveDownload(transfersApi.exportList, input, `${t('recipients')}.csv`),
      },
      {
        label: t('exportReport'),
        icon: 'document-text-outline',
        onPress: () => saveDownload(transfersApi.exportReport, input, `${t('recipients')}.pdf`),
      },
    ]);

  return (
    <>
      <Inline>
        {actions.includes('remind') && (
          <Button
            grow={grow}
            icon="notifications-outline"
            label={t('remind')}
            busy={remind.isPending}
            onPress={askToRemind}
          />
        )}
        <Button
          grow={grow}
          kind="outline"
          icon="download-outline"
          label={t('export')}
          onPress={chooseExport}
        />
      </Inline>
      {remindedAt && <Text variant="second">{t('lastReminded', { time: format.recent(remindedAt) })}</Text>}
    </>
  );
}
