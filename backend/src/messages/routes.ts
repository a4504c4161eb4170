import { messagesApi } from '@pabal/contract/messages';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { listMessages, readMessage } from './reading';
import { listRecipients } from './receipts';
import { sendMessage } from './sending';

export const messagesFeature: Feature = {
  routes: [
    route(messagesApi.list, listMessages),
    route(messagesApi.read, readMessage),
    creatingRoute(messagesApi.send, sendMessage, readMessage),
    route(messagesApi.recipients, listRecipients),
  ],
};
