import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { id, nothing } from './core/fields';
import { roles } from './core/roles';

export const orgKinds = ['company', 'association', 'union', 'consultancy'] as const;
export const memberStatuses = ['invited', 'active', 'removed'] as const;

/** How any record names somebody. Someone with no company has no `orgName`. */
export const person = z.object({ id, name: z.string(), orgName: z.string().nullable() });
export type Person = z.output<typeof person>;

export const peopleApi = {
  directory: endpoint({
    method: 'GET',
    path: '/directory',
    summary: 'Every active colleague and department, for pickers that also work offline',
    caller: 'staff',
    input: nothing,
    output: z.object({
      members: z.array(z.object({ id, name: z.string(), role: z.enum(roles), deptId: id.nullable() })),
      departments: z.array(z.object({ id, name: z.string(), parentId: id.nullable() })),
    }),
    refreshOn: ['member.updated'],
  }),
};
