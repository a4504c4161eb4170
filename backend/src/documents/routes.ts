import { documentsApi } from '@pabal/contract/documents';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { compareVersions } from './comparison';
import { listTypes, setTypes } from './document-types';
import { exportDocument } from './export';
import { checkFile } from './file-check';
import { listVersions } from './history';
import { readDocument } from './read';
import { registerDocument } from './register';
import { indexContents } from './search/indexing';
import { searchDocuments, suggestTags } from './search/service';
import { markVoid, setReaders } from './standing';
import { addVersion, restoreVersion } from './versions';

export const documentsFeature: Feature = {
  routes: [
    creatingRoute(documentsApi.register, registerDocument, readDocument),
    creatingRoute(documentsApi.addVersion, addVersion, readDocument),
    creatingRoute(documentsApi.restore, restoreVersion, readDocument),
    route(documentsApi.search, searchDocuments),
    route(documentsApi.read, readDocument),
    route(documentsApi.versions, listVersions),
    route(documentsApi.compare, compareVersions),
    route(documentsApi.setReaders, setReaders),
    route(documentsApi.markVoid, markVoid),
    route(documentsApi.exportPdf, exportDocument),
    route(documentsApi.checkFile, checkFile),
    route(documentsApi.tags, suggestTags),
    route(documentsApi.types, listTypes),
    route(documentsApi.setTypes, setTypes),
  ],
  jobs: [indexContents],
};
