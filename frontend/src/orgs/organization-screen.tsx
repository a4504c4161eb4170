import { orgsApi } from '@pabal/contract/orgs';
import { sessionsApi } from '@pabal/contract/sessions';
import { call } from '@/src/api/client';
import { useIdentity } from '@/src/api/session';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useSchemaForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { adminOnly } from './admin-only';
import { OrgFields } from './org-fields';
import { useStrings } from './strings';

const valuesOf = ({ org }: ReturnType<typeof useIdentity>) => ({
  orgName: org?.name ?? '',
  bizNumber: org?.bizNumber ?? '',
  kind: org?.kind ?? 'company',
});

function OrganizationForm() {
  const t = useStrings();
  const common = useCommon();
  const form = useSchemaForm(
    orgsApi.updateOrg.input,
    async (_values, _key, editsOver) =>
      call(orgsApi.updateOrg, editsOver(valuesOf(await call(sessionsApi.me, {})))),
    {
      defaultValues: valuesOf(useIdentity()),
      success: common('saved'),
      onDone: () => goBack('/more'),
    },
  );

  return (
    <FormScreen title={t('organization')} back="/more" form={form}>
      <Card>
        <OrgFields form={form} />
      </Card>
    </FormScreen>
  );
}

export const OrganizationScreen = adminOnly(OrganizationForm, '/more');
