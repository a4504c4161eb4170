import { workLogsApi } from '@pabal/contract/work-logs';
import { creatingRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { approveLog, rejectLog, submitLog } from './approval';
import { createProject, listProjects, readProject, updateProject } from './projects';
import { listLogs, readLog, readLogForDay, readSuggestions } from './reading';
import { listSalesProgress, readSalesTimeline } from './sales-progress';
import { saveLog } from './saving';

export const workLogsFeature: Feature = {
  routes: [
    route(workLogsApi.list, listLogs),
    route(workLogsApi.read, readLog),
    route(workLogsApi.forDay, readLogForDay),
    route(workLogsApi.suggestions, readSuggestions),
    creatingRoute(workLogsApi.save, saveLog, readLog),
    creatingRoute(workLogsApi.submit, submitLog, readLog),
    creatingRoute(workLogsApi.approve, approveLog, readLog),
    creatingRoute(workLogsApi.reject, rejectLog, readLog),
    route(workLogsApi.listProjects, listProjects),
    creatingRoute(workLogsApi.createProject, createProject, readProject),
    route(workLogsApi.updateProject, updateProject),
    route(workLogsApi.salesProgress, listSalesProgress),
    route(workLogsApi.salesTimeline, readSalesTimeline),
  ],
};
