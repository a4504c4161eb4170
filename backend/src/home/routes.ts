import { homeApi } from '@pabal/contract/home';
import { route, type Feature } from '../core/http/route';
import { readHome } from './service';

export const homeFeature: Feature = { routes: [route(homeApi.read, readHome)] };
