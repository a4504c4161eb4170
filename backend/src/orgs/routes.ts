import { peopleApi } from '@pabal/contract/people';
import { route, type Feature } from '../core/http/route';
import { readDirectory } from './people';

export const orgsFeature: Feature = { routes: [route(peopleApi.directory, readDirectory)] };
