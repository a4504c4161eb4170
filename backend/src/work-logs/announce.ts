import type { Localized } from '@pabal/contract/core/language';
import type { Context } from '../core/context';
import { spellDay } from '../core/mail/letter';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import type { workLogs } from './tables';

export const logNews = {
  submitted: (name: string, date: string) => ({
    en: `${name} submitted the work log for ${spellDay(date).en}`,
    ko: `${name} 님이 ${spellDay(date).ko} 업무일지를 상신했습니다`,
  }),
  approved: (name: string, date: string) => ({
    en: `${name} approved your work log for ${spellDay(date).en}`,
    ko: `${name} 님이 ${spellDay(date).ko} 업무일지를 승인했습니다`,
  }),
  rejected: (name: string, date: string) => ({
    en: `${name} rejected your work log for ${spellDay(date).en}`,
    ko: `${name} 님이 ${spellDay(date).ko} 업무일지를 반려했습니다`,
  }),
  handedOver: (date: string) => ({
    en: `A work log for ${spellDay(date).en} was handed over to you to approve`,
    ko: `${spellDay(date).ko} 업무일지 결재를 인계받았습니다`,
  }),
  returned: (date: string) => ({
    en: `The approver of your work log for ${spellDay(date).en} has left. Submit it to someone else`,
    ko: `결재자가 퇴사하여 ${spellDay(date).ko} 업무일지가 회수되었습니다. 다른 결재자에게 상신해 주세요`,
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
