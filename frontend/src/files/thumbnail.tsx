import type { FileRecord } from '@pabal/contract/files';
import { isPicture, previewsApi } from '@pabal/contract/previews';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '@/src/components/icon';
import { corner } from '@/src/theme';
import { fileIcon } from './file-icon';
import { dataUriOf, readBlob, useContent } from './viewer/content';

const KEPT_MS = 30 * 60_000;

/** For a row's `leading`: a small square of a picture, or else the file's icon. */
export function Thumbnail({ file }: { file: Pick<FileRecord, 'id' | 'version' | 'name' | 'mime'> }) {
  const { id, version } = file;
  const { data } = useContent(
    file,
    'thumbnail',
    (signal) => readBlob(previewsApi.thumbnail, { id, version }, { signal }).then(dataUriOf),
    { keptMs: KEPT_MS, enabled: isPicture(file) },
  );
  const { icon, tone } = fileIcon(file.name);
  return (
    <View>
      <IconCircle name={icon} tone={tone} />
      {data ? <Image source={data} accessibilityLabel="" cachePolicy="none" style={styles.square} /> : null}
    </View>
  );
}

// It covers the icon, so that titles line up and nothing moves or blinks when it arrives.
const styles = StyleSheet.create({
  square: { position: 'absolute', top: -4, left: -4, width: 40, height: 40, borderRadius: corner.sm },
});
