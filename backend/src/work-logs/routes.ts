import { workLogsApi } from '@pabal/contract/work-logs';
import { creatingRoute, retriableRoute } from '../core/http/idempotency';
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
    retriableRoute(workLogsApi.save, saveLog, readLog),
    retriableRoute(workLogsApi.submit, submitLog, readLog),
    retriableRoute(workLogsApi.approve, approveLog, readLog),
    retriableRoute(workLogsApi.reject, rejectLog, readLog),
    route(workLogsApi.listProjects, listProjects),
    creatingRoute(workLogsApi.createProject, createProject, readProject),
    route(workLogsApi.updateProject, updateProject),
    route(workLogsApi.salesProgress, listSalesProgress),
    route(workLogsApi.salesTimeline, readSalesTimeline),
  ],
};
