import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { nothing, requiredText } from './core/fields';

export const systemApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the database answers',
    caller: 'anyone',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  }),
  createTicket: endpoint({
    method: 'POST',
    path: '/tickets',
    summary: 'Lets a browser open one download URL for five minutes; access is checked at each use',
    caller: 'member',
    input: z.object({ url: requiredText(8000).startsWith('/') }),
    output: z.object({ url: z.string() }),
  }),
};
