import { filesApi } from '@pabal/contract/files';
import { route, type Feature } from '../core/http/route';
import { downloadFile } from './download';
import { sweepStorage } from './jobs';
import { uploadFile } from './upload';

export const filesFeature: Feature = {
  routes: [route(filesApi.upload, uploadFile), route(filesApi.download, downloadFile)],
  jobs: [sweepStorage],
};
