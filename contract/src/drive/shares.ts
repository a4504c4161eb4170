import * as z from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, day, email, id, nothing, pageInput, pageOf, text, timestamp } from '../core/fields';
import type { Localized } from '../core/language';
import { person } from '../people';
import { MAX_INVITES_AT_ONCE } from './limits';

export const shareStates = ['invited', 'active', 'expired', 'revoked'] as const;
export type ShareState = (typeof shareStates)[number];

export const isOpenState = (state: ShareState) => state === 'invited' || state === 'active';

/** Deadlines are in the host's time zone, which the partner may not share. */
export const timeZoneLabel = (timeZone: string): Localized =>
  timeZone === 'Asia/Seoul' ? { en: 'Korea time', ko: '한국 시간' } : { en: timeZone, ko: timeZone };

export const share = z.object({
  id,
  folderId: id,
  folderName: z.string(),
  hostName: z.string(),
  invitedBy: person,
  note: z.string(),
  partnerEmail: z.string(),
  partnerMemberId: id.nullable(),
  /** Their company, or else their own name, or their address until they accept or give one. */
  partnerName: z.string(),
  canUpload: z.boolean(),
  /** The last day, in the host's `timeZone`. */
  expiresOn: z.string().nullable(),
  expiresAt: timestamp.nullable(),
  timeZone: z.string(),
  state: z.enum(shareStates),
  link: z.string(),
  mailRefused: z.boolean(),
  moreTimeAskedAt: timestamp.nullable(),
  hasUploaded: z.boolean(),
  /** These two tell only of files that the partner can see. */
  hasNews: z.boolean(),
  lastActivityAt: timestamp,
  createdAt: timestamp,
  actions: z.array(z.enum(['change', 'resend', 'revoke', 'askForTime'])),
});
export type Share = z.output<typeof share>;

const inviteTerms = z.object({
  folderId: id,
  canUpload: z.boolean().default(false),
  expiresOn: day.nullish(),
  note: text(1000).default(''),
});

const shareAction = <Who extends 'member' | 'staff'>(name: string, caller: Who, summary: string) =>
  endpoint({ method: 'POST', path: `/shares/:id/${name}`, summary, caller, input: byId, output: share });

export const sharesApi = {
  shares: endpoint({
    method: 'GET',
    path: '/shares',
    summary: 'One folder’s partners; or else what was shared with the caller or, for admins, by the company',
    caller: 'member',
    input: pageInput.extend({
      folderId: id.optional(),
      box: z.enum(['received', 'company']).default('received'),
      state: z.enum(shareStates).optional(),
      q: text(100).optional(),
    }),
    output: pageOf(share),
    refreshOn: ['share.updated', 'folder.updated'],
  }),
  share: endpoint({
    method: 'GET',
    path: '/shares/:id',
    summary: 'One share, for its host or its partner, also after it has ended',
    caller: 'member',
    input: byId,
    output: share,
    refreshOn: ['share.updated', 'folder.updated'],
  }),
  ownShare: endpoint({
    method: 'GET',
    path: '/folders/:id/own-share',
    summary: 'The share through which a partner reaches a folder, also after it has ended',
    caller: 'member',
    input: byId,
    output: share,
    refreshOn: ['share.updated'],
  }),
  pastPartners: endpoint({
    method: 'GET',
    path: '/folders/:id/past-partners',
    summary: 'Partners of the caller’s shared folders who have no open share of this one, most recent first',
    caller: 'staff',
    input: byId,
    output: z.object({ partners: z.array(z.object({ email: z.string(), name: z.string() })) }),
  }),
  createShare: endpoint({
    method: 'POST',
    path: '/shares',
    summary: 'Invites one address to a shared folder. A share of theirs that has ended opens again',
    caller: 'staff',
    input: inviteTerms.extend({ partnerEmail: email }),
    output: share,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/shares/batch',
    summary: 'Invites several addresses on the same terms: all of them or none',
    caller: 'staff',
    input: inviteTerms.extend({ partnerEmails: z.array(email).min(1).max(MAX_INVITES_AT_ONCE) }),
    output: nothing,
  }),
  changeShare: endpoint({
    method: 'PATCH',
    path: '/shares/:id',
    summary: 'Changes the rights or the last day. A past day ends the share, and null removes its expiry',
    caller: 'staff',
    input: byId.extend({ canUpload: z.boolean().optional(), expiresOn: day.nullish() }),
    output: share,
  }),
  acceptShare: shareAction('accept', 'member', 'Binds a share that was sent to the caller’s address to them'),
  askForTime: shareAction('ask-for-time', 'member', 'Asks the host to extend an expired share'),
  resendShare: shareAction('resend', 'staff', 'Mails the invite again'),
  revokeShare: shareAction('revoke', 'staff', 'Ends the partner’s access at once'),
  closeFolder: endpoint({
    method: 'POST',
    path: '/folders/:id/close',
    summary: 'Makes every open share of a folder expire now',
    caller: 'staff',
    input: byId,
    output: nothing,
  }),
};
