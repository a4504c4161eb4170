import { driveApi } from '@pabal/contract/drive';
import type { DriveItem, Holder } from '@pabal/contract/drive/items';
import { useApi } from '@/src/api/queries';
import { IconButton } from '@/src/components/button';
import { Capsule } from '@/src/components/capsule';
import { Section } from '@/src/components/card';
import { Dialog } from '@/src/components/overlays/dialog';
import { toast } from '@/src/components/overlays/toasts';
import { Avatar } from '@/src/components/people-strip';
import { Row } from '@/src/components/row';
import { Loaded } from '@/src/components/states';
import { openViewer } from '@/src/files/attachment-list';
import { saveFile } from '@/src/files/save';
import { useAction } from '@/src/hooks/use-action';
import { dotted, useFormat } from '@/src/i18n/format';
import { useStrings as usePartnerStrings } from '../partners/strings';
import { useStrings } from './strings';

const holdingTones = { older: 'amber', none: 'grey', latest: 'green' } as const;
// Those who work from an old version matter most.
const urgency = Object.keys(holdingTones);
const byUrgency = (a: Holder, b: Holder) => urgency.indexOf(a.has) - urgency.indexOf(b.has);

function HolderRow({ holder }: { holder: Holder }) {
  const t = useStrings();
  const stateName = usePartnerStrings();
  const format = useFormat();
  const { partnerName, state, has, version, downloadedAt, previewedLatest } = holder;
  return (
    <Row
      leading={<Avatar name={partnerName} size={36} tone={holdingTones[has]} />}
      title={partnerName}
      date={dotted(downloadedAt && format.recent(downloadedAt), state !== 'active' && stateName(state))}
      capsules={
        <>
          <Capsule tone={holdingTones[has]} label={t(has, { version: version ?? '' })} />
          {previewedLatest && has !== 'latest' && <Capsule tone="blue" label={t('previewed')} />}
        </>
      }
    />
  );
}

/** For the host: which version of a file each partner has, and every version to download. */
export function HistoryDialog({ file: { id, name }, onClose }: { file: DriveItem; onClose: () => void }) {
  const t = useStrings();
  const format = useFormat();
  const remind = useAction(driveApi.remind, {
    onDone: ({ reminded }) => toast(t('reminded', { count: reminded })),
  });

  return (
    <Dialog title={name} onClose={onClose}>
      <Loaded query={useApi(driveApi.history, { id })}>
        {({ holders, versions, actions }) => (
          <>
            {holders.length > 0 && (
              <Section
                title={t('holders')}
                action={
                  actions.includes('remind') && {
                    label: t('remind'),
                    icon: 'notifications-outline',
                    onPress: () => remind.run({ id }),
                  }
                }
              >
                {[...holders].sort(byUrgency).map((holder) => (
                  <HolderRow key={holder.id} holder={holder} />
                ))}
              </Section>
            )}
            <Section title={t('versions')} count={versions.length}>
              {versions.map(({ version, size, uploader, createdAt }, index) => (
                <Row
                  key={version}
                  icon="layers-outline"
                  tone={index === 0 ? 'green' : 'grey'}
                  title={t('version', { version })}
                  second={dotted(uploader.name, format.bytes(size), format.recent(createdAt))}
                  onPress={() => {
                    onClose();
                    openViewer({ id, version });
                  }}
                  after={
                    <IconButton
                      plain
                      icon="download-outline"
                      label={t('downloadVersion', { version })}
                      onPress={() => saveFile({ id, name, version })}
                    />
                  }
                />
              ))}
            </Section>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
