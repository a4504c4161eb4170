import { documentsApi } from '@pabal/contract/documents';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { checkFile } from './file-check';
import { readDocument } from './read';
import { registerDocument } from './register';
import { markVoid, setReaders } from './standing';
import { addVersion, restoreVersion } from './versions';

export const documentsFeature: Feature = {
  routes: [
    creatingRoute(documentsApi.register, registerDocument, readDocument),
    creatingRoute(documentsApi.addVersion, addVersion, readDocument),
    creatingRoute(documentsApi.restore, restoreVersion, readDocument),
    route(documentsApi.read, readDocument),
    route(documentsApi.setReaders, setReaders),
    route(documentsApi.markVoid, markVoid),
    route(documentsApi.checkFile, checkFile),
  ],
};
