import type { Localized } from '@pabal/contract/core/language';
import dayjs from 'dayjs';
import type { Context } from '../core/context';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import type { workLogs } from './tables';

const dayInEnglish = (date: string) => dayjs(date).format('MMM D');
const dayInKorean = (date: string) => dayjs(date).format('M월 D일');

export const logNews = {
  submitted: (name: string, date: string) => ({
    en: `${name} submitted the work log for ${dayInEnglish(date)}`,
    ko: `${name} 님이 ${dayInKorean(date)} 업무일지를 상신했습니다`,
  }),
  approved: (name: string, date: string) => ({
    en: `${name} approved your work log for ${dayInEnglish(date)}`,
    ko: `${name} 님이 ${dayInKorean(date)} 업무일지를 승인했습니다`,
  }),
  rejected: (name: string, date: string) => ({
    en: `${name} rejected your work log for ${dayInEnglish(date)}`,
    ko: `${name} 님이 ${dayInKorean(date)} 업무일지를 반려했습니다`,
  }),
  handedOver: (date: string) => ({
    en: `A work log for ${dayInEnglish(date)} was handed over to you to approve`,
    ko: `${dayInKorean(date)} 업무일지 결재를 인계받았습니다`,
  }),
  returned: (date: string) => ({
    en: `The approver of your work log for ${dayInEnglish(date)} has left. Submit it to someone else`,
    ko: `결재자가 퇴사하여 ${dayInKorean(date)} 업무일지가 회수되었습니다. 다른 결재자에게 상신해 주세요`,
  }),
};

/** Notifies one member, and refreshes the screens of everyone whom the log concerns. */
export async function announceLog(
  ctx: Context,
  { id, memberId, approverId }: typeof workLogs.$inferSelect,
  to: string,
  text: Localized,
) {
  await notify(ctx, { to: [to], kind: 'workLog', text, subjectId: id, link: `/work-logs/${id}` });
  await publish(ctx, { event: 'worklog.updated', id, to: [to, memberId, approverId ?? []].flat() });
}
