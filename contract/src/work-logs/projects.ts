import * as z from 'zod';
import { endpoint } from '../core/endpoint';
import { refusal } from '../core/errors';
import { id, pageInput, pageOf, requiredText } from '../core/fields';
import { clientName } from './clients';

export const projectStatuses = ['active', 'closed'] as const;

export const projectErrors = {
  taken: refusal(409, 'project_taken', {
    en: 'A project with this name and client already exists',
    ko: '이름과 거래처가 같은 프로젝트가 이미 있습니다',
  }),
};

const name = requiredText(100);
const status = z.enum(projectStatuses);

const project = z.object({ id, orgId: id, name: z.string(), client: z.string(), status });
export type Project = z.output<typeof project>;

export const projectEndpoints = {
  listProjects: endpoint({
    method: 'GET',
    path: '/projects',
    summary: 'The company’s projects, by name',
    caller: 'staff',
    input: pageInput.extend({ status: status.optional() }),
    output: pageOf(project),
    refreshOn: ['worklog.updated'],
  }),
  createProject: endpoint({
    method: 'POST',
    path: '/projects',
    summary: 'Adds a project that work-log entries can name',
    caller: 'manager',
    input: z.object({ name, client: clientName.default('') }),
    output: project,
  }),
  updateProject: endpoint({
    method: 'PATCH',
    path: '/projects/:id',
    summary: 'Renames, closes or reopens a project. A closed one keeps its hours and is no longer offered',
    caller: 'manager',
    input: z.object({ id, name: name.optional(), client: clientName.optional(), status: status.optional() }),
    output: project,
  }),
};
