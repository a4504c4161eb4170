import { handoverApi, type Holdings } from '@pabal/contract/handover';
import { useApi } from '@/src/api/queries';
import { Card, FeaturedCard, Section } from '@/src/components/card';
import { Facts } from '@/src/components/facts';
import { PickerField } from '@/src/components/inputs/fields';
import { FormLoader, FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Banner } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useApiForm } from '@/src/hooks/use-form';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useDirectory } from '@/src/orgs/use-directory';
import { useStrings } from './strings';

function HandoverForm({ member, receivedShares, ...counts }: Holdings) {
  const t = useStrings();
  const successors = useDirectory().members.filter((option) => option.value !== member.id);
  const form = useApiForm(handoverApi.removeMember, {
    defaultValues: { id: member.id },
    asksBeforeLeaving: false,
    success: t('removed', { name: member.name }),
    onDone: () => goBack('/members'),
  });

  return (
    <FormScreen danger title={t('title')} back="/members" form={form} submitLabel={t('submit')}>
      <FeaturedCard headline={member.name}>
        <Text variant="second">{member.email}</Text>
        <Text>{t('effect')}</Text>
      </FeaturedCard>
      <Section title={t('moves')}>
        <Facts
          facts={[
            [t('folders'), counts.folders],
            [t('approvals'), counts.approvals],
            [t('workLogs'), counts.workLogs],
            [t('tasks'), counts.tasks],
            [t('events'), counts.events],
            [t('handlerDuty'), member.handlesDocuments && t('included')],
          ]}
        />
        <Text variant="second">{t('staysBehind')}</Text>
      </Section>
      {receivedShares > 0 && <Banner text={t('sharesEnd', { count: receivedShares })} />}
      <Card>
        <PickerField
          form={form}
          name="successorId"
          label={t('successor')}
          hint={t('successorHint')}
          options={successors}
        />
      </Card>
    </FormScreen>
  );
}

export function RemoveMemberScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  return (
    <FormLoader title={t('title')} back="/members" query={useApi(handoverApi.preview, { id })}>
      {(holdings) => <HandoverForm {...holdings} />}
    </FormLoader>
  );
}
