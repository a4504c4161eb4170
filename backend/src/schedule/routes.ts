import { scheduleApi } from '@pabal/contract/schedule';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { createEvent, deleteEvent, updateEvent } from './editing';
import { listOccurrences, readEvent } from './reading';

export const scheduleFeature: Feature = {
  routes: [
    route(scheduleApi.list, listOccurrences),
    route(scheduleApi.read, readEvent),
    creatingRoute(scheduleApi.create, createEvent, readEvent),
    route(scheduleApi.update, updateEvent),
    route(scheduleApi.delete, deleteEvent),
  ],
};
