import { fileErrors } from '@pabal/contract/files';
import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { hasCode, messageOf } from '@/src/api/api-error';
import { useIdentity } from '@/src/api/session';
import { Button, IconButton } from '@/src/components/button';
import { Icon } from '@/src/components/icon';
import { Column, Inline, layout } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useCommon } from '@/src/i18n/common';
import { dotted } from '@/src/i18n/format';
import { palette, space, tones } from '@/src/theme';
import { useObservable } from '@/src/utils/observable';
import { useStrings } from './strings';
import { cancelUpload, finishedUploads, retryUpload, uploads, type QueuedUpload } from './upload-queue';

const MOST_SHOWN = 3;
const REFRESH_MS = 500;

const canRetry = ({ state, error }: QueuedUpload) =>
  state === 'failed' && !hasCode(error, fileErrors.tooLarge);

export function UploadLine({ upload }: { upload: QueuedUpload }) {
  const t = useStrings();
  const common = useCommon();
  const {
    file: { name },
    state,
    progress,
    error,
  } = upload;
  const hasFailed = state === 'failed';

  return (
    <Inline>
      <Icon name={hasFailed ? 'alert-circle' : 'cloud-upload-outline'} tone={hasFailed ? 'red' : 'blue'} />
      <Column grow gap="xs">
        <Text numberOfLines={hasFailed ? 2 : 1}>{name}</Text>
        {hasFailed ? (
          <Text variant="second" tone="red" role="alert">
            {messageOf(error)}
          </Text>
        ) : (
          <View
            role="progressbar"
            aria-label={t('uploading', { name })}
            aria-valuenow={Math.round(progress * 100)}
          >
            <Bar
              progress={progress}
              animated={false}
              width={null}
              height={4}
              borderWidth={0}
              color={tones.green.ink}
              unfilledColor={palette.edge}
            />
          </View>
        )}
      </Column>
      {canRetry(upload) && (
        <Button
          small
          kind="outline"
          icon="refresh"
          label={common('retry')}
          onPress={() => retryUpload(upload)}
        />
      )}
      <IconButton
        plain
        icon="close"
        label={t('cancelUpload', { name })}
        onPress={() => cancelUpload(upload)}
      />
    </Inline>
  );
}

function useWarningOnClose(isUploading: boolean) {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isUploading) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isUploading]);
}

/** The upload queue, under whichever screen is open. */
export function UploadTray() {
  const t = useStrings();
  const client = useQueryClient();
  const { member } = useIdentity();
  const all = useObservable(uploads).filter((upload) => !upload.fieldId);
  const mine = all.filter((upload) => upload.memberId === member.id);
  const inState = (state: QueuedUpload['state']) => mine.filter((upload) => upload.state === state);
  useEffect(
    () => finishedUploads.subscribe(throttle(() => void client.invalidateQueries(), REFRESH_MS)),
    [client],
  );
  useWarningOnClose(all.length > 0);
  if (all.length === 0) return null;
  if (mine.length === 0)
    return (
      <Column style={styles.tray}>
        <Text variant="second">{t('waitingElsewhere', { count: all.length })}</Text>
      </Column>
    );
  const failed = inState('failed').length;
  const left = mine.length - failed;

  return (
    <Column gap="sm" role="region" aria-label={t('uploads')} style={styles.tray}>
      {mine.length > 1 && (
        <Inline>
          <Text variant="label" style={layout.grow}>
            {dotted(
              left > 0 && t('filesLeft', { count: left }),
              failed > 0 && t('filesFailed', { count: failed }),
            )}
          </Text>
          {mine.filter(canRetry).length > 1 && (
            <Button
              small
              kind="quiet"
              label={t('retryAll')}
              onPress={() => mine.filter(canRetry).forEach(retryUpload)}
            />
          )}
          <Button
            small
            kind="quiet"
            tone="grey"
            label={t('cancelAll')}
            onPress={() => mine.forEach(cancelUpload)}
          />
        </Inline>
      )}
      {[...inState('sending'), ...inState('failed')].slice(0, MOST_SHOWN).map((upload) => (
        <UploadLine key={upload.id} upload={upload} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tray: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.edge,
    backgroundColor: palette.opaque,
  },
});
