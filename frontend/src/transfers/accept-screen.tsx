import { transfersApi } from '@pabal/contract/transfers';
import { Redirect } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { FormLoader } from '@/src/components/screens/form-screen';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useStrings } from './strings';

/** Where a mailed link leads once its owner is signed in. Accepting again changes nothing, so it loads like a read. */
export function AcceptScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  return (
    <FormLoader title={t('transfer')} back="/transfers" query={useApi(transfersApi.accept, { id })}>
      {({ transferId }) => <Redirect href={`/transfers/${transferId}`} />}
    </FormLoader>
  );
}
