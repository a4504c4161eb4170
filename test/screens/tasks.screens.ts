import { listTasks } from '@pabal/backend/tasks/reading';

export async function screens({ pabal, demo }) {
  const { admin, manager, employee } = demo.trader;
  const pathFor = async (actor, state) =>
    `/tasks/${(await listTasks(pabal.ctx, actor, { box: 'all', state, limit: 1 })).items[0].id}`;
  return [
    { name: 'list', as: admin, path: '/tasks' },
    { name: 'in-progress', as: employee, path: await pathFor(employee, 'in_progress') },
    { name: 'to-confirm', as: manager, path: await pathFor(manager, 'resolved') },
    { name: 'outside', as: demo.outsider, path: await pathFor(demo.outsider, 'issued') },
    { name: 'new', as: manager, path: '/tasks/new' },
  ];
}
