import { driveApi } from '@pabal/contract/drive';
import type { Share } from '@pabal/contract/drive/shares';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Screen } from '@/src/components/screens/screen';
import { EmptyState } from '@/src/components/states';
import { useAction } from '@/src/hooks/use-action';
import { areaPaths } from '../places';
import { useDeadlineWords } from './share-state';
import { useStrings } from './strings';

/** Stands in for a folder whose share is open but not yet accepted, as after an extension or a second invite. */
export function InvitedScreen({ share }: { share: Share }) {
  const t = useStrings();
  const deadline = useDeadlineWords();
  const accept = useAction(driveApi.acceptShare);
  return (
    <Screen title={share.folderName} back={areaPaths.webdrive} maxWidth={560}>
      <Card>
        <EmptyState
          icon="folder-open-outline"
          title={t('sharedWithYou', { host: share.hostName })}
          hint={deadline.exactly(share.expiresOn, share.timeZone)}
        />
        <Button
          label={t('openFolder')}
          busy={accept.isPending}
          onPress={() => accept.run({ id: share.id })}
        />
      </Card>
    </Screen>
  );
}
