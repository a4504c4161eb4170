import { orgsApi } from '@pabal/contract/orgs';
import { useIdentity } from '@/src/api/session';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/screens/form-screen';
import { goBack } from '@/src/components/screens/screen-head';
import { useApiForm } from '@/src/hooks/use-form';
import { useCommon } from '@/src/i18n/common';
import { adminOnly } from './admin-only';
import { OrgFields } from './org-fields';
import { useStrings } from './strings';

function OrganizationForm() {
  const t = useStrings();
  const common = useCommon();
  const { org } = useIdentity();
  const form = useApiForm(orgsApi.updateOrg, {
    defaultValues: { orgName: org?.name, bizNumber: org?.bizNumber, kind: org?.kind },
    success: common('saved'),
    onDone: () => goBack('/more'),
  });

  return (
    <FormScreen title={t('organization')} back="/more" form={form}>
      <Card>
        <OrgFields form={form} />
      </Card>
    </FormScreen>
  );
}

export const OrganizationScreen = adminOnly(OrganizationForm, '/more');
