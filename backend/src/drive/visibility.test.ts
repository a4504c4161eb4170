import { driveApi } from '@pabal/contract/drive';
import { filesApi } from '@pabal/contract/files';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { namesOf, sharedFolderOf, unzip } from '../../test/drive';
import { pabalForFile } from '../../test/harness';

const pabal = await pabalForFile();
const { admin: host } = await pabal.company();
const partners = [await pabal.outsider(), (await pabal.company()).admin];

/*
 * The model. A node has a parent and may be `only` for one share. A partner sees a node when their share of its
 * top folder is open, and nothing on the way down to it is deleted or only for somebody else.
 */
const wayTo = (node) => (node ? [...wayTo(node.parent), node] : []);
const topOf = (node) => wayTo(node)[0];
const isLive = (node) => wayTo(node).every((step) => !step.deleted);
const sees = (share, node) =>
  share.state === 'open' &&
  share.top === topOf(node) &&
  isLive(node) &&
  wayTo(node).every((step) => !step.only || step.only === share);

const pick = (list, number) => list[number % list.length];
const succeeds = async (request) => (await request).ok;

async function add({ nodes, shares }, [where, which, how]) {
  const parent = pick(
    nodes.filter((node) => node.isFolder && isLive(node)),
    where,
  );
  const share = pick(
    shares.filter(({ top }) => top === topOf(parent)),
    which,
  );
  const by = pick(['host', 'host for one', 'partner'], how);
  const only = by === 'host' ? parent.only : share;
  const isAllowed = {
    host: true,
    'host for one': parent.only ? parent.only === share : share.state !== 'revoked',
    partner: sees(share, parent),
  }[by];

  const who = by === 'partner' ? share.partner : host;
  const name = `item ${nodes.length}`;
  const shareId = by === 'host for one' ? share.id : undefined;
  const isFolder = how % 2 === 0;
  const made = await (
    isFolder
      ? who.call(driveApi.createFolder, { name, parentId: parent.id, shareId })
      : who.upload(name, name, { folderId: parent.id, shareId })
  ).catch(() => undefined);
  expect(Boolean(made)).toBe(isAllowed);
  if (made) nodes.push({ id: made.id, name, isFolder, parent, only });
}

async function move({ nodes }, [what, where]) {
  const node = pick(
    nodes.filter((node) => node.parent && isLive(node)),
    what,
  );
  if (!node) return;
  const folder = pick(
    nodes.filter((node) => node.isFolder && isLive(node)),
    where,
  );
  const moved = nodes.filter((other) => wayTo(other).includes(node));
  const isAllowed =
    !moved.includes(folder) && moved.every(({ only }) => !only || !folder.only || only === folder.only);

  expect(await succeeds(host.request(driveApi.moveItems, { ids: [node.id], folderId: folder.id }))).toBe(
    isAllowed,
  );
  if (!isAllowed) return;
  node.parent = folder;
  for (const each of moved) each.only ??= folder.only;
}

async function deleteOrRestore({ nodes }, [what]) {
  const node = pick(
    nodes.filter((node) => node.parent && (node.deleted || isLive(node))),
    what,
  );
  if (!node) return;
  await host.call(node.deleted ? driveApi.restoreItems : driveApi.deleteItems, { ids: [node.id] });
  if (!isLive(node.parent)) node.parent = topOf(node);
  node.deleted = !node.deleted;
}

async function changeShare({ shares }, [which, how]) {
  const share = pick(shares, which);
  const next = share.state === 'open' ? pick(['expired', 'revoked'], how) : 'open';
  if (share.state === 'revoked') await share.top.admit(share.partner);
  else if (next === 'revoked') await host.call(driveApi.revokeShare, { id: share.id });
  else
    await host.call(driveApi.changeShare, { id: share.id, expiresOn: next === 'open' ? null : '2020-01-01' });
  share.state = next;
}

async function namesByBrowsing(partner, folderId) {
  const list = async (kind) => (await partner.call(driveApi.items, { folderId, kind })).items;
  const folders = await list('folder');
  const below = await Promise.all(folders.map(({ id }) => namesByBrowsing(partner, id)));
  return [...namesOf([...folders, ...(await list('file'))]), ...below.flat()];
}

async function compare({ nodes }, share) {
  const { partner, top } = share;
  const inside = nodes.filter((node) => topOf(node) === top);
  for (const node of inside) {
    const answer = await partner.request(node.isFolder ? driveApi.folder : filesApi.download, {
      id: node.id,
    });
    expect(answer.ok, await answer.text()).toBe(sees(share, node));
  }
  if (share.state !== 'open')
    return expect(top.files(partner)).rejects.toMatchObject({ code: `share_${share.state}` });

  const expected = namesOf(inside.filter((node) => node.parent && sees(share, node))).sort();
  const searched = await Promise.all(
    ['file', 'folder'].map((kind) => top.files(partner, { q: 'item', kind })),
  );
  const zipped = Object.keys(await unzip(await partner.request(driveApi.zip, { id: top.id })));
  expect((await namesByBrowsing(partner, top.id)).sort()).toEqual(expected);
  expect(namesOf(searched.flat()).sort()).toEqual(expected);
  expect(zipped.map((path) => path.split('/').findLast(Boolean)).sort()).toEqual(expected);
}

test(
  'after any shares, moves, expiries and revocations, partners see what a simple model says',
  { timeout: 120_000 },
  async () => {
    const step = fc.tuple(
      fc.constantFrom(add, add, add, add, move, move, deleteOrRestore, changeShare),
      fc.array(fc.nat(59), { minLength: 3, maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fc.noBias(step), { minLength: 30, maxLength: 40 }), async (steps) => {
        const world = { nodes: [], shares: [] };
        for (const name of ['first', 'second']) {
          const top = { ...(await sharedFolderOf(host, { name })), isFolder: true };
          world.nodes.push(top);
          for (const partner of partners)
            world.shares.push({ id: (await top.admit(partner)).id, top, partner, state: 'open' });
        }
        for (const [take, choices] of steps) await take(world, choices);
        for (const share of world.shares) await compare(world, share);
      }),
      { seed: 3, numRuns: 15, endOnFailure: true },
    );
  },
);
