import { faxSmsApi } from '@pabal/contract/fax-sms';
import type { InboundFax } from '@pabal/contract/fax-sms/records';
import { formatPhoneNumber } from '@pabal/contract/phone-numbers';
import { useApi, useList } from '@/src/api/queries';
import { Row } from '@/src/components/row';
import { ListScreen } from '@/src/components/screens/list-screen';
import { DetailScreen } from '@/src/components/screens/screen';
import { SplitView, useSelection } from '@/src/components/screens/split-view';
import { FileRow } from '@/src/files/attachment-list';
import { FileViewer } from '@/src/files/viewer/file-viewer';
import { dotted, useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';
import { INBOX, useBoxFrame } from './use-box-frame';

const senderOf = ({ fromName, fromNumber }: InboundFax) => dotted(fromName, formatPhoneNumber(fromNumber));

function FaxList() {
  const t = useStrings();
  const format = useFormat();
  const { selectedId, select } = useSelection(INBOX);
  return (
    <ListScreen
      {...useBoxFrame(INBOX)}
      list={useList(faxSmsApi.inbox, {})}
      empty={{ icon: 'print-outline', title: t('noFaxes'), hint: t('noFaxesHint') }}
      renderItem={(fax) => (
        <Row
          icon="print-outline"
          title={senderOf(fax) || t('withheld')}
          second={t('pages', { count: fax.pages })}
          date={format.recent(fax.receivedAt)}
          selected={fax.id === selectedId}
          onPress={() => select(fax.id)}
        />
      )}
    />
  );
}

function FaxDetail({ id }: { id: string }) {
  const t = useStrings();
  const format = useFormat();
  const query = useApi(faxSmsApi.inboundFax, { id });
  const fax = query.data;
  return (
    <DetailScreen
      title={(fax && senderOf(fax)) || t('receivedFax')}
      second={fax && dotted(format.dateTime(fax.receivedAt), t('pages', { count: fax.pages }))}
      back={INBOX}
      query={query}
    >
      {({ file }) => (
        <>
          <FileRow file={file} />
          <FileViewer file={file} />
        </>
      )}
    </DetailScreen>
  );
}

export function InboxScreen() {
  return <SplitView icon="print-outline" list={<FaxList />} detail={(id) => <FaxDetail id={id} />} />;
}
