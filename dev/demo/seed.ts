import type { Context } from '@pabal/backend/core/context';
import { notifications } from '@pabal/backend/notifications/tables';
import { lt } from 'drizzle-orm';
import { seedApprovals } from './approvals';
import { seedCommunities } from './communities';
import { seedContacts } from './contacts';
import { beginDemo } from './demo';
import { seedDocuments } from './documents';
import { seedDrive } from './drive';
import { seedFaxSms } from './fax-sms';
import { seedMessages } from './messages';
import { seedNotices } from './notices';
import { seedSchedule } from './schedule';
import { seedTasks } from './tasks';
import { seedTransfers } from './transfers';
import { seedWorkLogs } from './work-logs';

const seeds = [
  seedContacts,
  seedCommunities,
  seedDrive,
  seedDocuments,
  seedTransfers,
  seedNotices,
  seedMessages,
  seedSchedule,
  seedApprovals,
  seedWorkLogs,
  seedTasks,
  seedFaxSms,
];

export async function seedDemo(ctx: Context) {
  const demo = await beginDemo(ctx);
  for (const seed of seeds) await seed(demo);
  // People would have seen the older ones by now.
  await ctx.db
    .update(notifications)
    .set({ readAt: notifications.createdAt })
    .where(lt(notifications.createdAt, new Date(demo.day(-2))));
  return demo;
}
