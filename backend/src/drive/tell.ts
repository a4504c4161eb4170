import type { Localized } from '@pabal/contract/core/language';
import type { Actor } from '../core/actor';
import type { Context } from '../core/context';
import type { Letter } from '../core/mail/letter';
import { queueMail } from '../core/mail/queue';
import { publish } from '../core/realtime/publish';
import { notify } from '../notifications/notify';
import { nameWithOrg } from '../orgs/people';
import type { Access } from './access';
import { nameForHost } from './log';
import { partiesTo, type Parties } from './parties';

/** Makes the partner's screens read their share again, with a notification if there is a text. */
export async function tellPartner(
  ctx: Context,
  { id, partnerIds: to }: Pick<Parties, 'id' | 'partnerIds'>,
  text?: Localized,
) {
  await publish(ctx, { event: 'share.updated', id, to });
  if (text) await notify(ctx, { to, kind: 'drive', text, subjectId: id, link: `/drive/accept/${id}` });
}

/** Most partners have no app, so what they must not miss goes by mail as well. */
export async function writeToPartner(ctx: Context, share: Parties, letter: Letter) {
  await queueMail(ctx, letter);
  await tellPartner(ctx, share, letter.subject);
}

export const tellHost = (ctx: Context, { hostIds, folderId }: Parties, text: Localized, onceKey?: string) =>
  notify(ctx, { to: hostIds, kind: 'drive', text, subjectId: folderId, link: `/drive/${folderId}`, onceKey });

/** Notifies the folder's owner and the partners who can see the file, once for a whole batch. */
export async function notifyOfUpload(
  ctx: Context,
  actor: Actor,
  { root, item: folder, share }: Access,
  partnerIds: string[],
  batchId?: string,
) {
  if (root.area === 'fileroom') return;
  const hostIds = share ? (await partiesTo(ctx, share.id)).hostIds : [root.ownerId];
  // Other partners never learn an address.
  const who = nameWithOrg(root.partnersSeeAll ? actor : { ...actor, name: nameForHost(actor) });
  await notify(ctx, {
    to: [...hostIds, ...partnerIds].filter((id): id is string => id !== actor.memberId),
    kind: 'drive',
    text: {
      en: `${who.en} uploaded to “${root.name}”`,
      ko: `${who.ko} 님이 ‘${root.name}’ 폴더에 파일을 올렸습니다`,
    },
    subjectId: root.id,
    link: `/drive/${folder.id}`,
    onceKey: batchId && `upload ${actor.memberId} ${batchId}`,
  });
}
