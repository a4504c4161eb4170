import { noticesApi } from '@pabal/contract/notices';
import { useApi } from '@/src/api/queries';
import { useUrlState } from '@/src/hooks/use-url-state';
import { RecipientsScreen } from '@/src/receipts/recipients-screen';

export function NoticeRecipientsScreen() {
  const [id] = useUrlState('id');
  const { data, error, refetch } = useApi(noticesApi.read, { id });
  return (
    <RecipientsScreen
      id={id}
      item={{ data: data && { title: data.title, ...data.readers }, error, refetch }}
      recipients={noticesApi.recipients}
      back={`/notices/${id}`}
    />
  );
}
