import { MAX_DEPARTMENT_DEPTH, orgsApi } from '@pabal/contract/orgs';
import { sessionsApi } from '@pabal/contract/sessions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pabalForFile } from '../../test/harness';

const pabal = await pabalForFile();

const move = ({ admin }, id, parentId) => admin.call(orgsApi.updateDepartment, { id, parentId });
const treeOf = async ({ admin }) => (await admin.call(orgsApi.listDepartments)).items;

async function chain(company, name, length) {
  const ids = [];
  while (ids.length < length) ids.push(await company.department(`${name}${ids.length}`, ids.at(-1)));
  return ids;
}

test('after any moves, each department follows its parent and its lineage is its path', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(7), fc.nat(8)), { minLength: 10, maxLength: 15 }),
      async (moves) => {
        const company = await pabal.company();
        const ids = [...(await chain(company, 'A', 5)), ...(await chain(company, 'B', 3))];
        for (const [from, to] of moves)
          await move(company, ids[from], ids[to] ?? null).catch((error) => expect(error.status).toBe(422));

        const paths = new Map([[null, []]]);
        for (const { id, parentId, lineage } of await treeOf(company)) {
          expect(lineage).toEqual([...paths.get(parentId), id]);
          expect(lineage.length).toBeLessThanOrEqual(MAX_DEPARTMENT_DEPTH);
          paths.set(id, lineage);
        }
        expect(paths.size).toBe(ids.length + 1);
      },
    ),
    { seed: 7, numRuns: 6 },
  ));

test('a department cannot move under itself, even by two moves at once', async () => {
  const company = await pabal.company();
  const [top, below] = await chain(company, 'A', 2);
  for (const parentId of [top, below])
    await expect(move(company, top, parentId)).rejects.toMatchObject({ code: 'department_inside_itself' });

  const other = await company.department('B');
  const results = await Promise.allSettled([move(company, top, other), move(company, other, below)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('the depth limit counts the whole branch that moves', async () => {
  const company = await pabal.company();
  const deep = await chain(company, 'A', MAX_DEPARTMENT_DEPTH);
  const [pair] = await chain(company, 'B', 2);
  const tooDeep = { code: 'department_too_deep', message: 'Departments nest up to 6 levels' };

  await expect(
    company.admin.call(orgsApi.createDepartment, { name: 'C', parentId: deep.at(-1) }),
  ).rejects.toMatchObject(tooDeep);
  await expect(move(company, pair, deep.at(-2))).rejects.toMatchObject(tooDeep);
  expect((await move(company, pair, deep.at(-3))).lineage).toHaveLength(MAX_DEPARTMENT_DEPTH - 1);
});

test('renaming leaves a department in place, and siblings have different names', async () => {
  const company = await pabal.company();
  const [parentId, id] = await chain(company, 'A', 2);
  await company.department('Taken', parentId);
  const rename = (name) => company.admin.call(orgsApi.updateDepartment, { id, name });

  await expect(rename('Taken')).rejects.toMatchObject({ code: 'department_name_taken' });
  expect(await rename('A0')).toMatchObject({ name: 'A0', parentId });
});

test('a parent from another company does not exist', async () => {
  const [ours, theirs] = [await pabal.company(), await pabal.company()];
  await expect(move(ours, await ours.department('A'), await theirs.department('B'))).rejects.toMatchObject({
    status: 404,
  });
});

test('only a department with none under it is deleted, and its members move up', async () => {
  const company = await pabal.company();
  const [top, below] = await chain(company, 'A', 2);
  const member = await company.hire({ deptId: below });
  const remove = (id) => company.admin.call(orgsApi.deleteDepartment, { id });

  await expect(remove(top)).rejects.toMatchObject({ code: 'department_has_children' });
  await remove(below);
  expect(await treeOf(company)).toMatchObject([{ id: top, memberCount: 1 }]);
  await remove(top);
  expect((await member.call(sessionsApi.me)).member.deptId).toBeNull();
});
