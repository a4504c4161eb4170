import { messagesApi } from '@pabal/contract/messages';
import { useApi } from '@/src/api/queries';
import { useUrlState } from '@/src/hooks/use-url-state';
import { RecipientsScreen } from '@/src/receipts/recipients-screen';

export function MessageRecipientsScreen() {
  const [id] = useUrlState('id');
  const { data, error, refetch } = useApi(messagesApi.read, { id });
  return (
    <RecipientsScreen
      id={id}
      item={{ data: data && { ...data, title: data.subject }, error, refetch }}
      recipients={messagesApi.recipients}
      back="/messages?box=sent"
    />
  );
}
