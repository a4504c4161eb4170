import { transfersApi } from '@pabal/contract/transfers';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { listTransfers } from './boxes';
import { remind, resendRefused } from './chase';
import { listCorrespondents } from './correspondents';
import { exportList, exportReport } from './exports';
import { remindBeforeOpenBy } from './jobs';
import { acceptTransfer } from './link';
import { readTransfer } from './read';
import { readdress, recallFromRecipient, recallUnopened } from './recall';
import { listRecipients, readRecipient } from './recipients';
import { previewTransfer, sendTransfer } from './send';

export const transfersFeature: Feature = {
  routes: [
    route(transfersApi.list, listTransfers),
    route(transfersApi.read, readTransfer),
    route(transfersApi.correspondents, listCorrespondents),
    route(transfersApi.preview, previewTransfer),
    creatingRoute(transfersApi.send, sendTransfer, readTransfer),
    route(transfersApi.recipients, listRecipients),
    route(transfersApi.remind, remind),
    route(transfersApi.resend, resendRefused),
    route(transfersApi.recallUnopened, recallUnopened),
    route(transfersApi.exportList, exportList),
    route(transfersApi.exportReport, exportReport),
    route(transfersApi.recall, recallFromRecipient),
    creatingRoute(transfersApi.readdress, readdress, readRecipient),
    route(transfersApi.accept, acceptTransfer),
  ],
  jobs: [remindBeforeOpenBy],
};
