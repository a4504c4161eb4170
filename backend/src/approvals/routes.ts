import { approvalsApi } from '@pabal/contract/approvals';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { createOnce, creatingRoute } from '../core/http/idempotency';
import { route, type Feature, type Http } from '../core/http/route';
import { listApprovals } from './boxes';
import { approve, reject, withdraw } from './decisions';
import { readApproval } from './reading';
import { createApproval, deleteDraft, replaceDraft } from './requests';

/** A retry whose first answer was lost gets the request as it stands, and not a conflict. */
const once =
  <Input extends { id: string }>(act: (ctx: Context, actor: Staff, input: Input) => Promise<void>) =>
  async (ctx: Context, actor: Staff, input: Input, { req }: Http) => {
    await createOnce(ctx, actor, req, (ctx) => act(ctx, actor, input).then(() => input.id));
    return readApproval(ctx, actor, input);
  };

export const approvalsFeature: Feature = {
  routes: [
    route(approvalsApi.list, listApprovals),
    route(approvalsApi.read, readApproval),
    creatingRoute(approvalsApi.create, createApproval, readApproval),
    creatingRoute(approvalsApi.replaceDraft, replaceDraft, readApproval),
    route(approvalsApi.deleteDraft, deleteDraft),
    route(approvalsApi.approve, once(approve)),
    route(approvalsApi.reject, once(reject)),
    route(approvalsApi.withdraw, once(withdraw)),
  ],
};
