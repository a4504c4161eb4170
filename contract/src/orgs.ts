import * as z from 'zod';
import { endpoint } from './core/endpoint';
import { refusal } from './core/errors';
import { byId, email, id, nothing, pageInput, pageOf, requiredText, text, timestamp } from './core/fields';
import { languages } from './core/language';
import { roles } from './core/roles';
import { memberStatuses, orgKinds } from './people';
import { member } from './sessions';

export const INVITE_DAYS = 7;
export const MAX_DEPARTMENTS = 500;
export const MAX_DEPARTMENT_DEPTH = 6;

export const orgErrors = {
  lastAdmin: refusal(409, 'last_admin', {
    en: 'An organization needs an admin. Make someone else an admin first',
    ko: '관리자는 한 명 이상 있어야 합니다. 다른 구성원을 먼저 관리자로 지정해 주세요',
  }),
  memberRemoved: refusal(409, 'member_removed', {
    en: 'This member has been removed',
    ko: '이미 내보낸 구성원입니다',
  }),
  departmentNameTaken: refusal(409, 'department_name_taken', {
    en: 'There is already a department of this name here',
    ko: '같은 위치에 같은 이름의 부서가 있습니다',
  }),
  departmentInsideItself: refusal(422, 'department_inside_itself', {
    en: 'A department cannot move under itself',
    ko: '자기 자신이나 하위 부서 아래로는 옮길 수 없습니다',
  }),
  departmentTooDeep: refusal(422, 'department_too_deep', {
    en: `Departments nest up to ${MAX_DEPARTMENT_DEPTH} levels`,
    ko: `부서는 ${MAX_DEPARTMENT_DEPTH}단계까지 만들 수 있습니다`,
  }),
  tooManyDepartments: refusal(422, 'too_many_departments', {
    en: `An organization can have up to ${MAX_DEPARTMENTS} departments`,
    ko: `부서는 ${MAX_DEPARTMENTS}개까지 만들 수 있습니다`,
  }),
  departmentHasChildren: refusal(409, 'department_has_children', {
    en: 'Move or delete the departments under it first',
    ko: '하위 부서를 먼저 옮기거나 삭제해 주세요',
  }),
};

const BIZ_NUMBER_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5, 1];

/** Only ever a hint: a foreign company has a number of another form. */
export function isKoreanBizNumber(typed: string) {
  const digits = typed.replace(/[\s-]/g, '');
  if (!/^\d{10}$/.test(digits)) return false;
  const weighted = BIZ_NUMBER_WEIGHTS.reduce((sum, weight, at) => sum + weight * Number(digits[at]), 0);
  return (weighted + Math.floor(Number(digits[8]) / 2)) % 10 === 0;
}

export const orgDetails = z.object({
  orgName: requiredText(80),
  bizNumber: requiredText(30),
  kind: z.enum(orgKinds),
});
export const personName = requiredText(50);
export const staffRole = z.enum(roles).exclude(['external']);

/** One of the members that a user can act as. */
export const membership = z.object({ id, role: z.enum(roles), orgName: z.string().nullable() });
export type Membership = z.output<typeof membership>;

export const managedMember = member.extend({
  deptName: z.string().nullable(),
  createdAt: timestamp,
  invite: z.object({ state: z.enum(['waiting', 'expired', 'refused']), expiresAt: timestamp }).nullable(),
  actions: z.array(z.enum(['edit', 'resend', 'cancelInvite', 'remove'])),
});
export type ManagedMember = z.output<typeof managedMember>;

const department = z.object({
  id,
  orgId: id,
  name: z.string(),
  parentId: id.nullable(),
  /** Ids from the top of the tree down to this department itself. */
  lineage: z.array(id),
  memberCount: z.number(),
  actions: z.array(z.enum(['addChild', 'edit', 'delete'])),
});
export type Department = z.output<typeof department>;

const departmentFields = z.object({ name: requiredText(50), parentId: id.nullish() });

export const orgsApi = {
  memberships: endpoint({
    method: 'GET',
    path: '/me/members',
    summary: 'The members that the user can switch between',
    caller: 'member',
    input: nothing,
    output: z.object({ items: z.array(membership) }),
    refreshOn: ['member.updated'],
  }),
  updateProfile: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Changes the caller’s name or phone number in this organization',
    caller: 'member',
    input: z.object({ name: personName, phone: text(30).optional() }),
    output: member,
  }),
  setLanguage: endpoint({
    method: 'PUT',
    path: '/me/language',
    summary: 'Sets the language of the user’s mail',
    caller: 'member',
    input: z.object({ language: z.enum(languages) }),
    output: nothing,
  }),
  updateOrg: endpoint({
    method: 'PUT',
    path: '/me/org',
    summary: 'Corrects the organization’s name, business number and kind. Its code stays',
    caller: 'admin',
    input: orgDetails,
    output: nothing,
  }),
  listMembers: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'Members by name. Without `status`, the active and the invited',
    caller: 'admin',
    input: pageInput.extend({ q: text(100).optional(), status: z.enum(memberStatuses).optional() }),
    output: pageOf(managedMember),
    refreshOn: ['member.updated'],
  }),
  readMember: endpoint({
    method: 'GET',
    path: '/members/:id',
    summary: 'One member, with the state of their invite',
    caller: 'admin',
    input: byId,
    output: managedMember,
    refreshOn: ['member.updated'],
  }),
  updateMember: endpoint({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Changes a name, role, department or the document-handler mark. The last admin stays',
    caller: 'admin',
    input: byId.extend({
      name: personName.optional(),
      role: staffRole.optional(),
      deptId: id.nullish(),
      handlesDocuments: z.boolean().optional(),
    }),
    output: managedMember,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/members',
    summary: 'Invites someone to the staff. The invite code is only ever mailed',
    caller: 'admin',
    input: z.object({
      email,
      name: personName,
      role: staffRole,
      deptId: id.nullish(),
      handlesDocuments: z.boolean().default(false),
    }),
    output: managedMember,
  }),
  resendInvite: endpoint({
    method: 'POST',
    path: '/members/:id/resend',
    summary: 'Mails a new invite code, which replaces the old one',
    caller: 'admin',
    input: byId,
    output: managedMember,
  }),
  cancelInvite: endpoint({
    method: 'POST',
    path: '/members/:id/cancel-invite',
    summary: 'Withdraws an invite that has not been accepted',
    caller: 'admin',
    input: byId,
    output: nothing,
  }),
  listDepartments: endpoint({
    method: 'GET',
    path: '/departments',
    summary: 'The whole tree as one page, each department after its parent',
    caller: 'admin',
    input: nothing,
    output: pageOf(department),
    refreshOn: ['member.updated'],
  }),
  createDepartment: endpoint({
    method: 'POST',
    path: '/departments',
    summary: 'Adds a department',
    caller: 'admin',
    input: departmentFields,
    output: department,
  }),
  updateDepartment: endpoint({
    method: 'PATCH',
    path: '/departments/:id',
    summary: 'Renames a department, or moves it with all that is under it. A null `parentId` is the top',
    caller: 'admin',
    input: departmentFields.partial().extend({ id }),
    output: department,
  }),
  deleteDepartment: endpoint({
    method: 'DELETE',
    path: '/departments/:id',
    summary: 'Deletes a department that has none under it. Its members move up to its parent',
    caller: 'admin',
    input: byId,
    output: nothing,
  }),
};
