import type { Context } from '@pabal/backend/core/context';
import type { Caught } from './mailbox';
import { mailboxPage } from './mailbox-page';

export const serveMailbox = (_ctx: Context, caught: Caught[], port: number, host: string) =>
  mailboxPage(caught).listen(port, host);
