import type { ParsedInputOf } from '@pabal/contract/core/endpoint';
import { errors } from '@pabal/contract/core/errors';
import type { workLogsApi } from '@pabal/contract/work-logs';
import { projectErrors } from '@pabal/contract/work-logs/projects';
import { and, eq } from 'drizzle-orm';
import type { Staff } from '../core/actor';
import type { Context } from '../core/context';
import { isAnyOf } from '../core/db/columns';
import { one, transaction, violates } from '../core/db/database';
import { keyset } from '../core/db/keyset';
import { publish } from '../core/realtime/publish';
import { fieldRefusal, found, refuseUnless } from '../core/refusal';
import { projects } from './tables';

type Input<Name extends keyof typeof workLogsApi> = ParsedInputOf<(typeof workLogsApi)[Name]>;

const projectsOf = (actor: Staff) => eq(projects.orgId, actor.orgId);

function refuseTakenName(error: unknown): never {
  throw violates(error, 'projects_one_per_name') ? fieldRefusal('name', projectErrors.taken) : error;
}

/** A closed project passes too, so that closing one never strands a draft or a queued log. */
export async function requireProjects(ctx: Context, actor: Staff, ids: string[]) {
  if (ids.length === 0) return;
  const count = await ctx.db.$count(projects, and(projectsOf(actor), isAnyOf(projects.id, ids)));
  refuseUnless(count === new Set(ids).size, errors.notFound);
}

export async function listProjects(ctx: Context, actor: Staff, input: Input<'listProjects'>) {
  const paging = keyset(input, 'asc', [projects.name, projects.id]);
  const rows = await ctx.db
    .select()
    .from(projects)
    .where(and(projectsOf(actor), input.status && eq(projects.status, input.status), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.toPage(rows, (project) => [project.name, project.id]);
}

export const readProject = async (ctx: Context, actor: Staff, { id }: { id: string }) =>
  found(
    await ctx.db
      .select()
      .from(projects)
      .where(and(eq(projects.id, id), projectsOf(actor))),
  );

export function createProject(ctx: Context, { orgId }: Staff, input: Input<'createProject'>) {
  return transaction(ctx, async (ctx) => {
    const { id } = one(
      await ctx.db
        .insert(projects)
        .values({ ...input, orgId })
        .returning(),
    );
    await publish(ctx, { event: 'worklog.updated', id, to: [orgId] });
    return id;
  }).catch(refuseTakenName);
}

export function updateProject(ctx: Context, actor: Staff, input: Input<'updateProject'>) {
  return transaction(ctx, async (ctx) => {
    const project = found(
      await ctx.db
        .update(projects)
        .set(input)
        .where(and(eq(projects.id, input.id), projectsOf(actor)))
        .returning(),
    );
    await publish(ctx, { event: 'worklog.updated', id: project.id, to: [actor.orgId] });
    return project;
  }).catch(refuseTakenName);
}
