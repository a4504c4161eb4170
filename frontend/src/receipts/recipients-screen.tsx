import type { Endpoint } from '@pabal/contract/core/endpoint';
import type { Page } from '@pabal/contract/core/fields';
import type { Confirmation, ConfirmationState } from '@pabal/contract/receipts';
import type * as z from 'zod';
import { useList } from '@/src/api/queries';
import { DetailScreen } from '@/src/components/screens/screen';
import type { Loadable } from '@/src/components/states';
import { ConfirmationLists } from './confirmation-lists';
import { useStrings } from './strings';

interface Props {
  id: string;
  item: Loadable<{ title: string; read?: number; total?: number }>;
  recipients: Endpoint<
    z.ZodType<unknown, { id: string; state: ConfirmationState }>,
    z.ZodType<Page<Confirmation>>
  >;
  back: string;
}

/** Who has opened a message or a notice, and who has not. */
export function RecipientsScreen({ id, item, recipients, back }: Props) {
  const t = useStrings();
  const confirmed = useList(recipients, { id, state: 'confirmed' });
  const notConfirmed = useList(recipients, { id, state: 'not-confirmed' });
  return (
    <DetailScreen title={t('recipients')} second={item.data?.title} back={back} query={item}>
      {({ read = 0, total = 0 }) => (
        <ConfirmationLists read={read} total={total} confirmed={confirmed} notConfirmed={notConfirmed} />
      )}
    </DetailScreen>
  );
}
