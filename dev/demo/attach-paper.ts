import type { Actor } from '@pabal/backend/core/actor';
import { storeAsUpload } from '@pabal/backend/files/service';
import type { Demo } from './demo';
import { paperPdf } from './papers';

/** Uploads a short PDF as the actor, and returns it as `attachmentIds`. */
export async function attachPaper({ ctx }: Demo, actor: Actor, title: string, paragraphs: string[]) {
  const pdf = await paperPdf(title, paragraphs, actor.orgName ?? actor.name);
  return [await storeAsUpload(ctx, actor, `${title}.pdf`, pdf)];
}
