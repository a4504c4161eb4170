import { listLogs } from '@pabal/backend/work-logs/reading';
import { listSalesProgress } from '@pabal/backend/work-logs/sales-progress';

export async function screens({ pabal, demo }) {
  const { manager, employee } = demo.trader;
  const logs = await listLogs(pabal.ctx, employee, { box: 'mine', limit: 50 });
  const logThatIs = (state) => logs.items.find((log) => log.state === state);
  const clients = await listSalesProgress(pabal.ctx, manager, { by: 'client', limit: 1 });
  return [
    { name: 'list', as: employee, path: '/work-logs' },
    { name: 'to-approve', as: manager, path: `/work-logs/${logThatIs('submitted').id}?box=to-approve` },
    { name: 'write', as: employee, path: '/work-logs/edit' },
    { name: 'correct', as: employee, path: `/work-logs/edit?date=${logThatIs('rejected').date}` },
    { name: 'projects', as: manager, path: '/projects' },
    { name: 'by-project', as: manager, path: '/sales-progress?by=project' },
    { name: 'timeline', as: manager, path: `/sales-progress/${clients.items[0].id}` },
  ];
}
