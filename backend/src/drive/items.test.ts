import { driveApi } from '@pabal/contract/drive';
import { itemSorts } from '@pabal/contract/drive/items';
import { MAX_DEPTH } from '@pabal/contract/drive/limits';
import { filesApi } from '@pabal/contract/files';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { bidOf, namesOf, sharedFolderOf, unzip } from '../../test/drive';
import { pabalForFile } from '../../test/harness';
import { files } from '../files/tables';
import { emptyTrash } from './jobs';

const pabal = await pabalForFile();

describe('listing', () => {
  test('numbers in names sort by value, and every order pages without gaps', async () => {
    const { host, folder } = await bidOf(pabal);
    for (const name of ['도면10.dwg', '도면2.dwg', '도면1.dwg']) await folder.put(host, name);
    expect(namesOf(await folder.files(host))).toEqual(['도면1.dwg', '도면2.dwg', '도면10.dwg']);

    for (const sort of itemSorts) {
      const first = await host.call(driveApi.items, { folderId: folder.id, sort, limit: 2 });
      const rest = await folder.files(host, { sort, cursor: first.nextCursor });
      expect([...first.items, ...rest]).toEqual(await folder.files(host, { sort }));
    }
  });

  test('search looks in subfolders, and takes its words literally', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    const drawings = await folder.subfolder(host, '도면');
    await folder.put(host, '할인 50%.pdf', 'a', { folderId: drawings.id });
    await folder.put(host, '500개.pdf');
    expect(await folder.files(solo, { q: '50%' })).toMatchObject([
      { name: '할인 50%.pdf', location: '도면' },
    ]);
  });
});

describe('moving', () => {
  test('a private file stays private when it leaves its private folder', async () => {
    const { host, folder, supplier, solo } = await bidOf(pabal);
    const his = await folder.subfolder(host, 'For him', { shareId: solo.share.id });
    const { id } = await folder.put(host, 'terms.txt', 'a', { folderId: his.id });
    await host.call(driveApi.changeFile, { id, folderId: folder.id });

    expect(await folder.files(solo)).toMatchObject([{ id }]);
    expect(await folder.files(supplier)).toEqual([]);
    expect(await folder.files(supplier, { kind: 'folder' })).toEqual([]);
  });

  test('one partner’s file cannot go into another’s folder', async () => {
    const { host, folder, supplier, solo } = await bidOf(pabal);
    const his = await folder.subfolder(solo, 'Mine');
    const { id } = await folder.put(supplier, 'quote.pdf');
    await expect(host.call(driveApi.changeFile, { id, folderId: his.id })).rejects.toMatchObject({
      code: 'private_to_another',
    });
  });

  test('a move to another shared folder names who gains and who loses, and gives nobody a private file', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    const other = await sharedFolderOf(host);
    const newcomer = await pabal.outsider({ name: '신입' });
    await other.admit(newcomer);
    const drawing = await folder.put(host, 'drawing.dwg');
    const quote = await folder.put(solo, 'quote.pdf');
    const check = (ids) => host.call(driveApi.checkMove, { ids, folderId: other.id });

    expect(await check([drawing.id])).toEqual({ gaining: ['신입'], losing: ['새봄정밀', '오태식'] });
    expect(await check([quote.id])).toEqual({ gaining: [], losing: ['오태식'] });
    await host.call(driveApi.moveItems, { ids: [drawing.id, quote.id], folderId: other.id });
    expect(namesOf(await other.files(newcomer))).toEqual(['drawing.dwg']);
    expect((await other.files(host)).map((file) => file.audience)).toEqual(['all', 'host']);
    expect((await solo.request(filesApi.download, { id: quote.id })).status).toBe(404);
  });

  test('a file from a folder where everybody sees everything counts as the host’s in a bid', async () => {
    const { host, folder, supplier, solo } = await bidOf(pabal);
    const joint = await sharedFolderOf(host, { partnersSeeAll: true });
    await joint.admit(supplier);
    const { id } = await joint.put(supplier, 'minutes.txt');
    await host.call(driveApi.moveItems, { ids: [id], folderId: folder.id });

    expect(await folder.files(solo)).toMatchObject([{ id, uploadedBy: host.id, uploader: { id: host.id } }]);
    expect((await host.call(driveApi.history, { id })).versions).toMatchObject([
      { uploader: { id: supplier.id } },
    ]);
    expect(await folder.put(host, 'minutes.txt')).toMatchObject({ id, version: 2 });
  });

  test('a clash of names refuses the whole move, and a rename', async () => {
    const { host, folder } = await bidOf(pabal);
    const old = await folder.subfolder(host, 'old');
    await folder.put(host, 'B.txt', 'kept', { folderId: old.id });
    const ids = [(await folder.put(host, 'a.txt')).id, (await folder.put(host, 'b.txt')).id];

    const taken = { status: 409, code: 'name_taken' };
    await expect(host.call(driveApi.moveItems, { ids, folderId: old.id })).rejects.toMatchObject(taken);
    await expect(host.call(driveApi.changeFile, { id: ids[0], name: 'b.txt' })).rejects.toMatchObject(taken);
    expect(namesOf(await folder.files(host))).toEqual(['a.txt', 'b.txt']);
  });

  test('two folders moved into each other at once make no loop', async () => {
    const { host, folder } = await bidOf(pabal);
    const [a, b] = [await folder.subfolder(host, 'a'), await folder.subfolder(host, 'b')];
    const answers = await Promise.all([
      host.request(driveApi.changeFolder, { id: a.id, parentId: b.id }),
      host.request(driveApi.changeFolder, { id: b.id, parentId: a.id }),
    ]);
    expect(answers.map((answer) => answer.status).sort()).toEqual([200, 422]);
  });

  test('neither creating nor moving nests folders past the limit', async () => {
    const { host, folder } = await bidOf(pabal);
    let deepest = folder;
    for (let depth = 1; depth <= MAX_DEPTH; depth++)
      deepest = await folder.subfolder(host, `level ${depth}`, { parentId: deepest.id });
    const beside = await folder.subfolder(host, 'beside');

    const tooDeep = { code: 'too_deep' };
    await expect(folder.subfolder(host, 'more', { parentId: deepest.id })).rejects.toMatchObject(tooDeep);
    await expect(
      host.call(driveApi.changeFolder, { id: deepest.trail[1].id, parentId: beside.id }),
    ).rejects.toMatchObject(tooDeep);
  });
});

describe('the trash', () => {
  test('a restored file whose name has been taken gets another', async () => {
    const { host, folder } = await bidOf(pabal);
    const first = await folder.put(host, 'a.pdf');
    await host.call(driveApi.deleteFile, { id: first.id });
    const second = await folder.put(host, 'a.pdf');
    await host.call(driveApi.restoreItems, { ids: [first.id] });

    expect(await folder.files(host, { sort: 'oldest' })).toMatchObject([
      { id: first.id, name: 'a (2).pdf' },
      { id: second.id, name: 'a.pdf', version: 1 },
    ]);
  });

  test('a file whose folder is in the trash comes back at the top, as private as it was', async () => {
    const { host, folder, supplier, solo } = await bidOf(pabal);
    const his = await folder.subfolder(solo, 'Mine');
    const { id } = await folder.put(host, 'reply.txt', 'a', { folderId: his.id });
    await host.call(driveApi.deleteFile, { id });
    await host.call(driveApi.deleteFolder, { id: his.id });
    await host.call(driveApi.restoreItems, { ids: [id] });

    expect(await folder.files(solo)).toMatchObject([{ id }]);
    expect(await folder.files(supplier)).toEqual([]);
  });

  test('a partner withdraws their own upload, but no folder that holds the host’s file', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    const his = await folder.subfolder(solo, 'Mine');
    await folder.put(host, 'reply.txt', 'a', { folderId: his.id });
    const { id } = await folder.put(solo, 'quote.pdf');
    await solo.call(driveApi.deleteFile, { id });

    await expect(solo.call(driveApi.deleteFolder, { id: his.id })).rejects.toMatchObject({
      code: 'holds_others_files',
    });
    expect((await solo.request(filesApi.download, { id })).status).toBe(404);
    const trash = await host.call(driveApi.trash, { id: folder.id });
    expect(trash.items).toMatchObject([{ id, trashedBy: { name: '오태식' } }]);
  });

  test('it keeps 30 days, and the log outlives it', async () => {
    const { host, folder } = await bidOf(pabal);
    const old = await folder.subfolder(host, 'old');
    const { id } = await folder.put(host, 'a.txt', 'a', { folderId: old.id });
    await host.call(driveApi.deleteFolder, { id: old.id });
    const rowsLeft = async (days) => {
      pabal.clock.advance({ days });
      await pabal.runJobs(emptyTrash);
      return pabal.ctx.db.$count(files, eq(files.id, id));
    };

    expect(await rowsLeft(29)).toBe(1);
    expect(await rowsLeft(2)).toBe(0);
    await expect(host.call(driveApi.restoreItems, { ids: [old.id] })).rejects.toMatchObject({ status: 404 });
    expect(await folder.log({ fileId: id })).toMatchObject([{ action: 'upload', fileName: 'a.txt' }]);
  });

  test('deleting a shared folder revokes its shares, and restoring it brings back only the files', async () => {
    const { host, folder, solo } = await bidOf(pabal);
    await folder.put(host, 'a.txt');
    await host.call(driveApi.deleteFolder, { id: folder.id });
    expect((await host.call(driveApi.sharedFolders, {})).items).toEqual([]);
    expect((await host.call(driveApi.sharedFolders, { trashed: true })).items).toHaveLength(1);

    await host.call(driveApi.restoreItems, { ids: [folder.id] });
    expect(namesOf(await folder.files(host))).toEqual(['a.txt']);
    await expect(folder.files(solo)).rejects.toMatchObject({ code: 'share_revoked' });
  });
});

describe('a zip', () => {
  test('keeps Korean paths, tells namesakes apart, and holds only what the caller sees', async () => {
    const { host, folder, supplier, solo } = await bidOf(pabal);
    const drawings = await folder.subfolder(host, '도면');
    await folder.put(host, '금형.dwg', 'lines', { folderId: drawings.id });
    await folder.put(supplier, '견적서.pdf', 'theirs');
    await folder.put(solo, '견적서.pdf', 'his');

    const shared = { '도면/': '', '도면/금형.dwg': 'lines' };
    expect(await unzip(await host.request(driveApi.zip, { id: folder.id }))).toEqual({
      ...shared,
      '견적서 (새봄정밀).pdf': 'theirs',
      '견적서 (오태식).pdf': 'his',
    });
    expect(await unzip(await solo.request(driveApi.zip, { id: folder.id }))).toEqual({
      ...shared,
      '견적서.pdf': 'his',
    });
  });

  test('of a selection holds just that, and refuses another partner’s file', async () => {
    const { host, folder, supplier, solo } = await bidOf(pabal);
    const wanted = await folder.put(host, 'C: notes.txt', 'a');
    await folder.put(host, 'b.txt');
    const rivals = await folder.put(supplier, 'quote.pdf');
    const zip = (ids) => solo.request(driveApi.zip, { id: folder.id, ids: ids.join() });

    expect(await unzip(await zip([wanted.id]))).toEqual({ 'C_ notes.txt': 'a' });
    expect((await zip([wanted.id, rivals.id])).status).toBe(404);
  });
});
