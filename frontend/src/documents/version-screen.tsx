import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import { useApi } from '@/src/api/queries';
import { DetailScreen } from '@/src/components/screens/screen';
import { goBack } from '@/src/components/screens/screen-head';
import { Banner } from '@/src/components/states';
import { FileViewer } from '@/src/files/viewer/file-viewer';
import { useUrlState } from '@/src/hooks/use-url-state';
import { useStrings } from './strings';
import { useRestore } from './use-restore';
import { VersionFiles } from './version-files';
import { VersionSummary } from './version-summary';

function Version({ document }: { document: DocumentDetail }) {
  const t = useStrings();
  const { id, version, latestVersion } = document;
  const restore = useRestore(document, version, () => goBack(`/documents/${id}`));
  return (
    <>
      {version < latestVersion && (
        <Banner icon="time-outline" text={t('earlierVersion', { version: latestVersion })} />
      )}
      <VersionSummary document={document} action={restore} />
      <VersionFiles document={document} />
      <FileViewer file={document.file} />
    </>
  );
}

export function VersionScreen() {
  const t = useStrings();
  const [id] = useUrlState('id');
  const [version] = useUrlState('version');
  const query = useApi(documentsApi.read, { id, version: Number(version) });
  return (
    <DetailScreen title={t('version', { version })} back={`/documents/${id}`} query={query}>
      {(document) => <Version document={document} />}
    </DetailScreen>
  );
}
