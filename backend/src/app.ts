import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { guardApprovalFile } from './approvals/file-guard';
import { approvalsFeature } from './approvals/routes';
import { findActor } from './auth/find-actor';
import { authFeature } from './auth/routes';
import { findCommunityLink } from './communities/link';
import { communitiesFeature } from './communities/routes';
import { contactsFeature } from './contacts/routes';
import type { Clock, Context, Links } from './core/context';
import { createPool, dbOver } from './core/db/database';
import { bindRoutes, type Feature } from './core/http/route';
import { createHttpServer, type HttpOptions } from './core/http/server';
import { system } from './core/http/system-routes';
import { createJobRunner } from './core/job-runner';
import { createMailer } from './core/mail/send';
import { forgetLapsedLimits } from './core/rate-limit';
import { serveSockets } from './core/realtime/sockets';
import type { Settings } from './core/settings';
import type { Storage } from './core/storage/storage';
import { createTokens } from './core/tokens';
import { guardDocumentFile, markOfDocument } from './documents/file-guard';
import { documentsFeature } from './documents/routes';
import { guardFolderFile, isFileRoomFolder } from './drive/file-guard';
import { findShareLink } from './drive/link';
import { driveMailChecks } from './drive/mail-check';
import { driveFeature } from './drive/routes';
import { folderUploads } from './drive/uploads';
import type { Carriers } from './fax-sms/carriers';
import { connectCarriers } from './fax-sms/connect';
import { guardFaxFile } from './fax-sms/file-guard';
import { faxSmsFeature } from './fax-sms/routes';
import { previewsFeature } from './files/previews/routes';
import { filesFeature } from './files/routes';
import { handoverFeature } from './handover/routes';
import { holdsAnything } from './home/outsider';
import { homeFeature } from './home/routes';
import { guardMessageFile } from './messages/file-guard';
import { openMessage } from './messages/receipts';
import { messagesFeature } from './messages/routes';
import { guardNoticeFile } from './notices/file-guard';
import { openNotice } from './notices/receipts';
import { noticesFeature } from './notices/routes';
import { notificationsFeature } from './notifications/routes';
import { orgsFeature } from './orgs/routes';
import { receiptsFeature } from './receipts/routes';
import { scheduleFeature } from './schedule/routes';
import { tasksFeature } from './tasks/routes';
import { corrections } from './transfers/corrections';
import { guardTransferFile, markOfTransfer } from './transfers/file-guard';
import { findTransferLink } from './transfers/link';
import { transferMailChecks } from './transfers/mail-check';
import { openTransfer } from './transfers/receipts';
import { transfersFeature } from './transfers/routes';
import { workLogsFeature } from './work-logs/routes';

export interface Dependencies extends Omit<HttpOptions, 'trustProxy'> {
  settings: Settings;
  storage: Storage;
  clock: Clock;
  log: Logger;
  carriers?: Carriers;
}

const features: Feature[] = [
  system,
  orgsFeature,
  authFeature,
  filesFeature,
  previewsFeature,
  receiptsFeature({ message: openMessage, notice: openNotice, document: openTransfer }),
  contactsFeature,
  communitiesFeature,
  notificationsFeature,
  driveFeature,
  documentsFeature,
  transfersFeature,
  noticesFeature,
  messagesFeature,
  scheduleFeature,
  approvalsFeature,
  workLogsFeature,
  tasksFeature,
  faxSmsFeature,
  homeFeature,
  handoverFeature,
];

const links: Omit<Links, 'carriers'> = {
  fileGuards: {
    folder: guardFolderFile,
    document: guardDocumentFile,
    transfer: guardTransferFile,
    message: guardMessageFile,
    notice: guardNoticeFile,
    approval: guardApprovalFile,
    fax: guardFaxFile,
  },
  fileMarks: { document: markOfDocument, transfer: markOfTransfer },
  mailedLinks: { share: findShareLink, transfer: findTransferLink, community: findCommunityLink },
  mailChecks: { ...driveMailChecks, ...transferMailChecks },
  corrections,
  folderUploads,
  isFileRoomFolder,
  holdsAnything,
};

export type App = Awaited<ReturnType<typeof createApp>>;

export async function createApp({ settings, storage, clock, log, carriers = {}, ...web }: Dependencies) {
  const pool = createPool(settings.DATABASE_URL, log);
  // Jobs have connections of their own, so that a thousand mails never make a request wait.
  const jobPool = createPool(settings.DATABASE_URL, log, 8);
  const mailer = createMailer(settings.SMTP_URL, settings.MAIL_FROM);

  const ctx: Context = {
    db: dbOver(pool),
    clock,
    storage,
    log,
    tokens: await createTokens(settings.TOKEN_SECRET, () => clock.now()),
    publicUrl: settings.PUBLIC_URL,
    storageQuotaGb: settings.STORAGE_QUOTA_GB,
    links: { ...links, carriers },
  };
  connectCarriers(ctx);

  const routes = bindRoutes(
    ctx,
    findActor,
    features.flatMap((feature) => feature.routes),
  );
  const server = createHttpServer(ctx, routes, { ...web, trustProxy: settings.TRUST_PROXY });
  const jobs = createJobRunner({ ...ctx, db: dbOver(jobPool) }, jobPool, [
    mailer.job,
    forgetLapsedLimits,
    ...features.flatMap((feature) => feature.jobs ?? []),
  ]);

  let stopSockets: (() => Promise<unknown>) | undefined;
  let stopJobs: (() => Promise<unknown>) | undefined;

  return {
    ctx,
    /** Serves the API, the socket and the web app. Returns the port. */
    async listen() {
      await once(server.listen(settings.PORT, settings.HOST), 'listening');
      stopSockets = await serveSockets(ctx, server, settings.DATABASE_URL, findActor);
      return (server.address() as AddressInfo).port;
    },
    async startJobs() {
      stopJobs = await jobs.start();
    },
    drainJobs: jobs.drain,
    /** Finishes the requests and jobs in flight, then lets go of every connection. */
    async close() {
      // A connection that was busy at first would otherwise stay open for its whole keep-alive.
      const reaper = setInterval(() => server.closeIdleConnections(), 50);
      await Promise.all([new Promise((done) => server.close(done)), stopSockets?.(), stopJobs?.()]);
      clearInterval(reaper);
      mailer.close();
      await Promise.all([pool.end(), jobPool.end()]);
    },
  };
}
