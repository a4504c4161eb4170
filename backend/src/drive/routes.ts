import { driveApi as api } from '@pabal/contract/drive';
import { one } from '../core/db/database';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { exportActivity, listActivity, listActivityPeople } from './activity';
import { changeFolder, createFolder, readFileRoom, readFolder, readTree } from './folders';
import { readHistory, remindHolders } from './holders';
import { createShare, invitePartners, resendInvite } from './invites';
import { emptyTrash, remindOfEndingShares } from './jobs';
import { listItems } from './listing';
import { changeFile, checkMove, moveItems } from './move';
import { listShares, readOwnShare, readShare } from './share-views';
import { listPastPartners, listSharedFolders, visitFolder } from './shared-folders';
import { acceptShare, askForTime, changeShare, closeFolder, revokeShare } from './shares';
import { deleteItems, listTrash, restoreItems } from './trash';
import { sendZip } from './zip';

export const driveFeature: Feature = {
  routes: [
    route(api.sharedFolders, listSharedFolders),
    route(api.fileRoom, readFileRoom),
    route(api.folder, readFolder),
    route(api.tree, readTree),
    creatingRoute(api.createFolder, createFolder, readFolder),
    route(api.changeFolder, changeFolder),
    route(api.deleteFolder, (ctx, actor, { id }) => deleteItems(ctx, actor, [id], 'folder')),
    route(api.visit, visitFolder),

    route(api.items, listItems),
    route(api.changeFile, changeFile),
    route(api.deleteFile, (ctx, actor, { id }) => deleteItems(ctx, actor, [id], 'file')),
    route(api.checkMove, checkMove),
    route(api.moveItems, moveItems),
    route(api.deleteItems, (ctx, actor, { ids }) => deleteItems(ctx, actor, ids)),
    route(api.restoreItems, restoreItems),
    route(api.trash, listTrash),
    route(api.zip, sendZip),
    route(api.history, readHistory),
    route(api.remind, remindHolders),

    route(api.shares, listShares),
    route(api.share, readShare),
    route(api.ownShare, readOwnShare),
    route(api.pastPartners, listPastPartners),
    creatingRoute(api.createShare, createShare, readShare),
    creatingRoute(
      api.invite,
      async (ctx, actor, input) => one(await invitePartners(ctx, actor, input)),
      () => Promise.resolve({}),
    ),
    route(api.changeShare, changeShare),
    route(api.acceptShare, acceptShare),
    route(api.askForTime, askForTime),
    route(api.resendShare, resendInvite),
    route(api.revokeShare, revokeShare),
    route(api.closeFolder, closeFolder),

    route(api.activity, listActivity),
    route(api.activityPeople, listActivityPeople),
    route(api.exportActivity, exportActivity),
  ],
  jobs: [remindOfEndingShares, emptyTrash],
};
