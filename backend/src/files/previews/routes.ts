import { previewsApi } from '@pabal/contract/previews';
import { route, type Feature } from '../../core/http/route';
import { makeScan } from './scans';
import { describeFile, readText, sendAsPdf, sendPreview } from './service';
import { sendThumbnail } from './thumbnails';

export const previewsFeature: Feature = {
  routes: [
    route(previewsApi.details, describeFile),
    route(previewsApi.preview, sendPreview),
    route(previewsApi.thumbnail, sendThumbnail),
    route(previewsApi.text, readText),
    route(previewsApi.pdf, sendAsPdf),
    route(previewsApi.scan, makeScan),
  ],
};
