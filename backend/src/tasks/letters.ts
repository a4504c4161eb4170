import type { Localized } from '@pabal/contract/core/language';
import { and, eq, isNull } from 'drizzle-orm';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import { queueMails } from '../core/mail/queue';
import { mutedKinds } from '../notifications/tables';
import { members, users } from '../orgs/tables';
import { taskAssignees } from './tables';

/** An assignee with no company does not work in Pabal, and would otherwise never learn of the order. */
export async function mailOutsiders(ctx: Context, issuer: Actor, id: string, subject: Localized) {
  const outsiders = await ctx.db
    .select({ to: users.email, language: users.language })
    .from(taskAssignees)
    .innerJoin(members, eq(members.id, taskAssignees.memberId))
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(mutedKinds, and(eq(mutedKinds.memberId, members.id), eq(mutedKinds.kind, 'task')))
    .where(and(eq(taskAssignees.taskId, id), isNull(members.orgId), isNull(mutedKinds.kind)));

  const letter = {
    subject,
    replyTo: issuer.email,
    paragraphs: [
      {
        en: 'To open it, sign in with a code that is mailed to this address.',
        ko: '이 주소로 받는 인증번호로 로그인하면 내용을 볼 수 있습니다.',
      },
    ],
    action: {
      label: { en: 'Open the task order', ko: '업무지시 열기' },
      url: `${ctx.publicUrl}/sign-in?by=code&next=/tasks/${id}`,
    },
  };
  await queueMails(
    ctx,
    outsiders.map((outsider) => ({ ...letter, ...outsider })),
  );
}
