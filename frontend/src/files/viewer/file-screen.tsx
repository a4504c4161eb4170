import { isPicture, previewsApi, type FileDetails } from '@pabal/contract/previews';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useApi } from '@/src/api/queries';
import { Button, IconButton, type Actions } from '@/src/components/button';
import { Inline, layout } from '@/src/components/layout';
import { MenuButton } from '@/src/components/overlays/prompts';
import { ScreenHead } from '@/src/components/screens/screen-head';
import { Banner } from '@/src/components/states';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useUrlState } from '@/src/hooks/use-url-state';
import { dotted, useFormat } from '@/src/i18n/format';
import { space } from '@/src/theme';
import { printPdf } from '../print';
import { saveFile } from '../save';
import { FileContent } from './file-viewer';
import { Pending } from './page-list';
import { useStrings } from './strings';

function FileActions({ file }: { file: FileDetails }) {
  const t = useStrings();
  const { id, version, name, actions } = file;
  const download = { label: t('download'), icon: 'download-outline', onPress: () => saveFile(file) } as const;
  const others: Actions = [
    actions.includes('print') && {
      label: t('print'),
      icon: 'print-outline',
      onPress: () => printPdf(previewsApi.pdf, { id, version }, name),
    },
    actions.includes('archive') && {
      label: t('archive'),
      icon: 'archive-outline',
      onPress: () => router.push({ pathname: '/documents/new', params: { fileId: id } }),
    },
  ];

  return useIsWide() ? (
    <Inline>
      {others.map((action) => action && <Button key={action.label} small kind="outline" {...action} />)}
      <Button small {...download} />
    </Inline>
  ) : (
    <Inline gap="none">
      <IconButton {...download} />
      <MenuButton name={name} actions={others} />
    </Inline>
  );
}

function useSummary(file?: FileDetails) {
  const t = useStrings();
  const format = useFormat();
  if (!file) return undefined;
  const count = 'pageCount' in file.preview ? file.preview.pageCount : 0;
  return dotted(
    count > (isPicture(file) ? 1 : 0) && t('pageCount', { count }),
    format.bytes(file.size),
    file.latestVersion > 1 && t('version', { version: file.version }),
  );
}

export function FileScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  const [version, setVersion] = useUrlState('version');
  const {
    data: file,
    error,
    refetch,
  } = useApi(previewsApi.details, { id, version: Number(version) || undefined });

  return (
    <View style={layout.grow}>
      <ScreenHead
        back={file?.ownerLink ?? '/'}
        title={file?.name ?? t('preview')}
        second={useSummary(file)}
        tools={file && <FileActions file={file} />}
      />
      {file?.mark && (
        <View style={styles.banner}>
          <Banner tone={file.mark === 'void' ? 'red' : 'amber'} text={t(file.mark)} />
        </View>
      )}
      {file && file.version < file.latestVersion && (
        <View style={styles.banner}>
          <Banner
            text={t('olderVersion')}
            action={{ label: t('openLatest'), onPress: () => setVersion(String(file.latestVersion)) }}
          />
        </View>
      )}
      <View style={layout.grow}>
        {file ? (
          <FileContent key={`${id}-${file.version}`} file={file} />
        ) : (
          <Pending error={error} refetch={refetch} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
