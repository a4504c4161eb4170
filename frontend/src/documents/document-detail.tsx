import { documentsApi } from '@pabal/contract/documents';
import type { DocumentDetail } from '@pabal/contract/documents/records';
import { router } from 'expo-router';
import { useApi } from '@/src/api/queries';
import { Tabs } from '@/src/components/inputs/chips';
import { DetailScreen } from '@/src/components/screens/screen';
import { FileViewer } from '@/src/files/viewer/file-viewer';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useUrlChoice } from '@/src/hooks/use-url-state';
import { useCommon } from '@/src/i18n/common';
import { DocumentRecord } from './document-record';
import { useStrings } from './strings';
import { VersionFiles } from './version-files';
import { VersionHistory } from './version-history';
import { VersionSummary } from './version-summary';

interface Props {
  document: DocumentDetail;
}

/** The chosen pane stays while a PC goes down the list, so results can be read one after another. */
function Panes({ document }: Props) {
  const t = useStrings();
  const panes = useIsWide()
    ? (['overview', 'preview', 'history'] as const)
    : (['overview', 'history'] as const);
  const [pane, setPane] = useUrlChoice('pane', panes);
  const options = panes.map((value) => ({ value, label: t(value, { versions: document.latestVersion }) }));
  return (
    <>
      <Tabs options={options} value={pane} onChange={setPane} />
      {pane === 'overview' && (
        <>
          <VersionFiles document={document} />
          <DocumentRecord document={document} />
        </>
      )}
      {pane === 'preview' && <FileViewer file={document.file} />}
      {pane === 'history' && <VersionHistory document={document} />}
    </>
  );
}

function Detail({ document }: Props) {
  const common = useCommon();
  const { id, actions } = document;
  return (
    <>
      <VersionSummary
        document={document}
        action={
          actions.includes('edit') && {
            label: common('edit'),
            icon: 'create-outline',
            onPress: () => router.push(`/documents/${id}/edit`),
          }
        }
      />
      <Panes document={document} />
    </>
  );
}

export function DocumentDetailScreen({ id }: { id: string }) {
  const t = useStrings();
  const query = useApi(documentsApi.read, { id });
  return (
    <DetailScreen title={t('document')} back="/documents" query={query}>
      {(document) => <Detail document={document} />}
    </DetailScreen>
  );
}
