import { handoverApi } from '@pabal/contract/handover';
import { route, type Feature } from '../core/http/route';
import { previewHandover, removeMember } from './service';

export const handoverFeature: Feature = {
  routes: [route(handoverApi.preview, previewHandover), route(handoverApi.removeMember, removeMember)],
};
