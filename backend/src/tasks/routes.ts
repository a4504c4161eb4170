import { tasksApi } from '@pabal/contract/tasks';
import { creatingRoute, retriableRoute } from '../core/http/idempotency';
import { route, type Feature } from '../core/http/route';
import { addComment, listComments, readOwnComment } from './comments';
import { announceOverdueTasks } from './jobs';
import { issueTask, moveTask } from './orders';
import { listTasks, readTask } from './reading';

export const tasksFeature: Feature = {
  routes: [
    route(tasksApi.list, listTasks),
    route(tasksApi.read, readTask),
    creatingRoute(tasksApi.create, issueTask, readTask),
    retriableRoute(tasksApi.move, moveTask, readTask),
    route(tasksApi.listComments, listComments),
    creatingRoute(tasksApi.comment, addComment, readOwnComment),
  ],
  jobs: [announceOverdueTasks],
};
