import type { Home } from '@pabal/contract/home';
import { Capsule } from '@/src/components/capsule';
import { dotted, useFormat } from '@/src/i18n/format';
import { useWhen } from '@/src/schedule/use-when';
import { StateCapsule } from '@/src/tasks/task-capsules';
import type { HomeCardProps } from './home-card';
import { useStrings } from './strings';

export function useHomeCards({
  counts,
  notices,
  approvals,
  events,
  tasks,
  transfers,
  endingShares,
}: Home): HomeCardProps[] {
  const t = useStrings();
  const format = useFormat();
  const when = useWhen();
  const deadline = (day: string | null) =>
    day && <Capsule tone="amber" label={t('until', { day: format.weekday(day) })} />;
  const logs = counts['work-logs'];

  return [
    {
      title: t('notices'),
      icon: 'megaphone-outline',
      href: '/notices',
      empty: t('noNotices'),
      lines: notices.map(({ id, title, author, createdAt, isUnread }) => ({
        href: `/notices/${id}`,
        title,
        second: dotted(author.name, format.recent(createdAt)),
        capsule: isUnread && <Capsule tone="green" label={t('unread')} />,
      })),
    },
    {
      title: t('approvals'),
      icon: 'checkmark-done-outline',
      href: '/approvals',
      empty: t('noApprovals'),
      lines: [
        ...approvals.map(({ id, title, requester, updatedAt }) => ({
          href: `/approvals/${id}`,
          title,
          second: dotted(requester.name, format.recent(updatedAt)),
        })),
        ...(logs ? [{ href: '/work-logs?box=to-approve', title: t('logsToApprove', { count: logs }) }] : []),
      ],
    },
    {
      title: t('events'),
      icon: 'calendar-outline',
      href: '/schedule',
      empty: t('noEvents'),
      lines: events.map((event) => ({
        href: `/schedule/${event.id}?on=${event.firstDay}`,
        title: event.title,
        second: dotted(when.hours(event), event.location),
      })),
    },
    {
      title: t('tasks'),
      icon: 'clipboard-outline',
      href: '/tasks?box=assigned',
      empty: t('noTasks'),
      lines: tasks.map(({ id, title, issuer, dueAt, overdue, state }) => ({
        href: `/tasks/${id}?box=assigned`,
        title,
        second: dotted(issuer.name, dueAt && t('until', { day: format.recent(dueAt) })),
        capsule: overdue ? <Capsule tone="red" label={t('overdue')} /> : <StateCapsule state={state} />,
      })),
    },
    {
      title: t('toOpen'),
      icon: 'mail-unread-outline',
      href: '/transfers?box=inbox',
      empty: t('noTransfers'),
      lines: transfers.map(({ id, title, fromOrgName, sentAt, openBy }) => ({
        href: `/transfers/${id}`,
        title,
        second: dotted(fromOrgName, format.recent(sentAt)),
        capsule: deadline(openBy),
      })),
    },
    {
      title: t('endingShares'),
      icon: 'hourglass-outline',
      href: '/drive',
      empty: t('noEndingShares'),
      lines: endingShares.map(({ id, folderId, folderName, hostName, partnerName, expiresOn, actions }) => ({
        ...(actions.includes('change')
          ? { href: `/drive/${folderId}`, second: partnerName }
          : { href: `/drive/accept/${id}`, second: hostName }),
        title: folderName,
        capsule: deadline(expiresOn),
      })),
    },
  ];
}
