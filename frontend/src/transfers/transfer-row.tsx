import type { TransferSummary } from '@pabal/contract/transfers/records';
import { Row, type RowProps } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useToday } from '@/src/hooks/use-today';
import { dotted, useFormat } from '@/src/i18n/format';
import { ReceiptChip } from '@/src/receipts/receipt-chip';
import { useStrings } from './strings';
import { recipientsPath, stateOf, TransferCapsules, useRecipientLine } from './transfer-state';

export function TransferRow({
  transfer,
  ...row
}: { transfer: TransferSummary } & Pick<RowProps, 'selected' | 'onPress'>) {
  const t = useStrings();
  const format = useFormat();
  const today = useToday();
  const recipientLine = useRecipientLine(transfer);
  const { id, title, docNumber, fromOrgName, sentAt, received = 0, total } = transfer;
  const { icon, tone, deadline } = stateOf(transfer);

  return (
    <Row
      {...row}
      icon={icon}
      tone={tone}
      title={title}
      second={dotted(total === undefined ? fromOrgName : recipientLine, docNumber)}
      capsules={<TransferCapsules transfer={transfer} />}
      date={format.recent(sentAt)}
      after={total ? <ReceiptChip read={received} total={total} href={recipientsPath(id)} /> : undefined}
    >
      {deadline && (
        <Text variant="second" tone={deadline < today ? 'red' : 'amber'}>
          {t('openBy', { date: format.weekday(deadline) })}
        </Text>
      )}
    </Row>
  );
}
