import { listApprovals } from '@pabal/backend/approvals/boxes';

export async function screens({ pabal, demo }) {
  const { admin, employee } = demo.trader;
  const { items } = await listApprovals(pabal.ctx, employee, { box: 'mine', limit: 50 });
  const inState = (wanted) => items.find(({ state }) => state === wanted).id;
  const atStepTwo = items.find(({ state, currentStep }) => state === 'pending' && currentStep === 2).id;
  return [
    { name: 'mine', as: employee, path: '/approvals?box=mine' },
    { name: 'to-decide', as: admin, path: `/approvals/${atStepTwo}` },
    { name: 'rejected', as: employee, path: `/approvals/${inState('rejected')}?box=done` },
    { name: 'new', as: employee, path: '/approvals/new' },
    { name: 'edit', as: employee, path: `/approvals/${inState('draft')}/edit` },
  ];
}
