import { noticesApi } from '@pabal/contract/notices';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { deleteNotice, editNotice, postNotice } from './posting';
import { listNotices, readNotice } from './reading';
import { listReaders } from './receipts';

export const noticesFeature: Feature = {
  routes: [
    route(noticesApi.list, listNotices),
    route(noticesApi.read, readNotice),
    creatingRoute(noticesApi.create, postNotice, readNotice),
    route(noticesApi.update, async (ctx, actor, input) => {
      await editNotice(ctx, actor, input);
      return readNotice(ctx, actor, input);
    }),
    route(noticesApi.delete, deleteNotice),
    route(noticesApi.recipients, listReaders),
  ],
};
