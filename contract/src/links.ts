import * as z from 'zod';
import { mailedCode } from './auth';
import { endpoint } from './core/endpoint';
import { id, nothing } from './core/fields';
import { membership } from './orgs';
import { session, useCookie } from './sessions';

/** Things that are sent to an e-mail address, and opened by link and mailed code. */
export const linkKinds = ['share', 'transfer', 'community'] as const;
export type LinkKind = (typeof linkKinds)[number];

/** The app's route that a mail links to. */
export const linkPath = (kind: LinkKind, id: string) => `/open/${kind}/${id}`;

const mailedLink = z.object({ kind: z.enum(linkKinds), id });
export type MailedLink = z.output<typeof mailedLink>;

export const linksApi = {
  read: endpoint({
    method: 'GET',
    path: '/links/:kind/:id',
    summary: 'Who sent a mailed link, and to which masked address. It uses up, sends and records nothing',
    caller: 'anyone',
    input: mailedLink,
    output: z.object({
      orgName: z.string(),
      maskedEmail: z.string(),
      visitor: z.enum(['signedOut', 'otherAddress', 'addressee']),
      /** For the addressee: the member that holds the item, or else those that could take it. */
      openAs: z.array(membership),
    }),
  }),
  requestCode: endpoint({
    method: 'POST',
    path: '/links/:kind/:id/code',
    summary: 'Mails a six-digit code to the link’s own address, so a forwarded link lets nobody in',
    caller: 'anyone',
    input: mailedLink,
    output: nothing,
  }),
  login: endpoint({
    method: 'POST',
    path: '/links/:kind/:id/login',
    summary: 'Signs in as the link’s address, which gets an account if it has none',
    caller: 'anyone',
    input: mailedLink.extend({ code: mailedCode, useCookie }),
    output: session,
  }),
};
