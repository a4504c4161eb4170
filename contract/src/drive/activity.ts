import * as z from 'zod';
import { bytes, endpoint } from '../core/endpoint';
import { byId, day, id, pageInput, pageOf, text, timestamp } from '../core/fields';
import type { Language, Localized } from '../core/language';
import { person } from '../people';

export const activityActions = [
  'upload',
  'download',
  'preview',
  'new_version',
  'new_folder',
  'rename',
  'move',
  'delete',
  'restore',
  'invite',
  'accept',
  'rights',
  'expiry',
  'ask_for_time',
  'remind',
  'revoke',
  'refused',
] as const;
export type ActivityAction = (typeof activityActions)[number];

/** The screen and the export word a row alike. */
export const activityLabels: Record<ActivityAction, Localized> = {
  upload: { en: 'Uploaded', ko: '올림' },
  download: { en: 'Downloaded', ko: '내려받음' },
  preview: { en: 'Previewed', ko: '미리보기' },
  new_version: { en: 'New version', ko: '새 버전' },
  new_folder: { en: 'Folder created', ko: '폴더 생성' },
  rename: { en: 'Renamed', ko: '이름 변경' },
  move: { en: 'Moved', ko: '이동' },
  delete: { en: 'Deleted', ko: '삭제' },
  restore: { en: 'Restored', ko: '복원' },
  invite: { en: 'Invite sent', ko: '초대' },
  accept: { en: 'Invite accepted', ko: '초대 수락' },
  rights: { en: 'Rights changed', ko: '권한 변경' },
  expiry: { en: 'Expiry changed', ko: '기한 변경' },
  ask_for_time: { en: 'Asked for more time', ko: '연장 요청' },
  remind: { en: 'Reminded', ko: '확인 요청' },
  revoke: { en: 'Share revoked', ko: '공유 해제' },
  refused: { en: 'Refused', ko: '접근 거부' },
};

const detail = z
  .object({
    /** The address of the partner that the row is about. */
    partner: z.string(),
    /** Names before and after a rename, or folders before and after a move. */
    from: z.string(),
    to: z.string(),
    canUpload: z.boolean(),
    expiresOn: z.string().nullable(),
    reason: z.object({ en: z.string(), ko: z.string() }),
  })
  .partial();
export type ActivityDetail = z.output<typeof detail>;

function termsOf({ canUpload, expiresOn }: ActivityDetail) {
  const rights = canUpload
    ? { en: 'May upload', ko: '올리기 허용' }
    : { en: 'Download only', ko: '내려받기 전용' };
  const expiry = expiresOn
    ? { en: `Until ${expiresOn}`, ko: `${expiresOn}까지` }
    : { en: 'No expiry', ko: '기한 없음' };
  return [...(canUpload === undefined ? [] : [rights]), ...(expiresOn === undefined ? [] : [expiry])];
}

export const describeDetail = ({ partner, from, to, reason, ...terms }: ActivityDetail, language: Language) =>
  [partner, to && `${from} → ${to}`, ...termsOf(terms).map((term) => term[language]), reason?.[language]]
    .filter(Boolean)
    .join(' · ');

/** Names are kept as they were at the time. */
const activity = z.object({
  id,
  shareId: id.nullable(),
  actorId: id,
  actorName: z.string(),
  actorOrgName: z.string().nullable(),
  action: z.enum(activityActions),
  /** A file or a folder. Only a file has a version. */
  fileId: id.nullable(),
  fileName: z.string().nullable(),
  version: z.number().nullable(),
  detail,
  at: timestamp,
});
export type Activity = z.output<typeof activity>;

const filters = byId.extend({
  actorId: id.optional(),
  action: z.enum(activityActions).optional(),
  fileId: id.optional(),
  /** Part of a file's name. */
  q: text(100).optional(),
  /** Days in the host's time zone, both included. */
  from: day.optional(),
  to: day.optional(),
});

export const activityApi = {
  activity: endpoint({
    method: 'GET',
    path: '/folders/:id/activity',
    summary: 'A shared folder’s log, newest first. A partner gets their own rows',
    caller: 'member',
    input: filters.extend(pageInput.shape),
    output: pageOf(activity),
    refreshOn: ['folder.updated', 'share.updated', 'activity.logged'],
  }),
  activityPeople: endpoint({
    method: 'GET',
    path: '/folders/:id/activity/people',
    summary: 'For the host: everyone who appears in the log',
    caller: 'staff',
    input: byId,
    output: z.object({ people: z.array(person) }),
    refreshOn: ['folder.updated'],
  }),
  exportActivity: endpoint({
    method: 'GET',
    path: '/folders/:id/activity/export',
    summary: 'The same log as a CSV for Excel',
    caller: 'member',
    input: filters,
    output: bytes,
  }),
};
