import {
  activityLabels,
  describeDetail,
  type Activity,
  type ActivityAction,
} from '@pabal/contract/drive/activity';
import { Capsule } from '@/src/components/capsule';
import type { IconName } from '@/src/components/icon';
import { Row, TableCell } from '@/src/components/row';
import { TimelineStep } from '@/src/components/timeline';
import { useLanguage } from '@/src/i18n';
import { dotted, useFormat } from '@/src/i18n/format';
import type { Tone } from '@/src/theme';
import { TableHead } from '../table-head';
import { useStrings } from './strings';

const looks: Record<ActivityAction, { icon: IconName; tone: Tone }> = {
  upload: { icon: 'arrow-up', tone: 'blue' },
  new_version: { icon: 'layers-outline', tone: 'blue' },
  new_folder: { icon: 'folder-outline', tone: 'blue' },
  download: { icon: 'arrow-down', tone: 'green' },
  preview: { icon: 'eye-outline', tone: 'green' },
  accept: { icon: 'checkmark', tone: 'green' },
  rename: { icon: 'create-outline', tone: 'grey' },
  move: { icon: 'arrow-redo-outline', tone: 'grey' },
  delete: { icon: 'trash-outline', tone: 'grey' },
  restore: { icon: 'arrow-undo-outline', tone: 'grey' },
  invite: { icon: 'mail-outline', tone: 'amber' },
  rights: { icon: 'key-outline', tone: 'amber' },
  expiry: { icon: 'calendar-outline', tone: 'amber' },
  ask_for_time: { icon: 'time-outline', tone: 'amber' },
  remind: { icon: 'notifications-outline', tone: 'amber' },
  revoke: { icon: 'ban-outline', tone: 'red' },
  refused: { icon: 'hand-left-outline', tone: 'red' },
};

const widths = { action: 130, person: 170, when: 124 };

function useWords({ action, actorName, actorOrgName, fileName, version, detail }: Activity) {
  const language = useLanguage();
  return {
    who: dotted(actorName, actorOrgName),
    file: fileName && (version ? `${fileName} (v${version})` : fileName),
    detail: describeDetail(detail, language),
    capsule: <Capsule tone={looks[action].tone} label={activityLabels[action][language]} />,
  };
}

export function ActivityStep({ row, isLast }: { row: Activity; isLast: boolean }) {
  const { who, file, detail, capsule } = useWords(row);
  return (
    <TimelineStep
      {...looks[row.action]}
      title={who}
      capsules={capsule}
      second={dotted(file, detail)}
      date={useFormat().dateTime(row.at)}
      isLast={isLast}
    />
  );
}

export function ActivityTableHead() {
  const t = useStrings();
  const names = ['action', 'person', 'when'] as const;
  return <TableHead title={t('what')} columns={names.map((name) => [t(name), widths[name]])} trailing={0} />;
}

export function ActivityTableRow({ row }: { row: Activity }) {
  const { partner, ...rest } = row.detail;
  const { who, file, detail, capsule } = useWords(row.fileName ? row : { ...row, detail: rest });
  const subject = file ?? partner;
  return (
    <Row
      {...looks[row.action]}
      title={subject ?? detail}
      second={subject && detail}
      cells={
        <>
          <TableCell width={widths.action}>{capsule}</TableCell>
          <TableCell width={widths.person}>{who}</TableCell>
          <TableCell width={widths.when}>{useFormat().dateTime(row.at)}</TableCell>
        </>
      }
    />
  );
}
