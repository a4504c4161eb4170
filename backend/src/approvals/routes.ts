import { approvalsApi } from '@pabal/contract/approvals';
import { creatingRoute, retriableRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { listApprovals } from './boxes';
import { approve, reject, withdraw } from './decisions';
import { readApproval } from './reading';
import { createApproval, deleteDraft, replaceDraft } from './requests';

export const approvalsFeature: Feature = {
  routes: [
    route(approvalsApi.list, listApprovals),
    route(approvalsApi.read, readApproval),
    creatingRoute(approvalsApi.create, createApproval, readApproval),
    retriableRoute(approvalsApi.replaceDraft, replaceDraft, readApproval),
    route(approvalsApi.deleteDraft, deleteDraft),
    retriableRoute(approvalsApi.approve, approve, readApproval),
    retriableRoute(approvalsApi.reject, reject, readApproval),
    retriableRoute(approvalsApi.withdraw, withdraw, readApproval),
  ],
};
