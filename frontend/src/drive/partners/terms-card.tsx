import { REMINDER_DAYS } from '@pabal/contract/drive/limits';
import type { Share } from '@pabal/contract/drive/shares';
import dayjs from 'dayjs';
import { Capsule } from '@/src/components/capsule';
import { Card } from '@/src/components/card';
import { Inline } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { todayIn, useDeadlineWords } from './share-state';
import { useStrings } from './strings';

/** What a partner needs first: the deadline, what they may do, and the host's note. */
export function TermsCard({ share, partnersSeeAll }: { share: Share; partnersSeeAll: boolean }) {
  const t = useStrings();
  const deadline = useDeadlineWords();
  const { expiresOn, timeZone, canUpload, note, hostName } = share;
  const daysLeft = expiresOn ? dayjs(expiresOn).diff(todayIn(timeZone), 'day') : undefined;

  return (
    <Card featured>
      <Inline wrap gap="xs">
        {daysLeft !== undefined && (
          <Capsule
            icon="time-outline"
            tone={daysLeft <= REMINDER_DAYS ? 'amber' : 'green'}
            label={daysLeft > 0 ? t('daysLeft', { count: daysLeft }) : t('endsToday')}
          />
        )}
        <Capsule tone={canUpload ? 'blue' : 'grey'} label={t(canUpload ? 'mayUpload' : 'downloadOnly')} />
      </Inline>
      <Text variant="rowTitle" tone={expiresOn ? 'amber' : undefined}>
        {deadline.exactly(expiresOn, timeZone)}
      </Text>
      {note ? <Text selectable>{note}</Text> : null}
      {canUpload && (
        <Text variant="second">
          {t(partnersSeeAll ? 'uploadsAreOpen' : 'uploadsArePrivate', { host: hostName })}
        </Text>
      )}
    </Card>
  );
}
