import { buffer } from 'node:stream/consumers';
import { driveApi } from '@pabal/contract/drive';
import yauzl from 'yauzl';

/** A shared folder of `host`, with short ways to fill it and look into it. */
export async function sharedFolderOf(host, settings = {}) {
  const folder = await host.call(driveApi.createFolder, { area: 'webdrive', name: '금형 입찰', ...settings });
  const folderId = folder.id;
  const invite = (partnerEmail, terms = {}) =>
    host.call(driveApi.createShare, { folderId, partnerEmail, canUpload: true, ...terms });

  return {
    ...folder,
    invite,
    /** Invites a person, who accepts. Resolves with their share. */
    admit: async (person, terms = {}) =>
      person.call(driveApi.acceptShare, { id: (await invite(person.email, terms)).id }),
    put: (person, name, content = name, target = {}) => person.upload(name, content, { folderId, ...target }),
    subfolder: (person, name, more = {}) =>
      person.call(driveApi.createFolder, { name, parentId: folderId, ...more }),
    files: async (person, query = {}) => (await person.call(driveApi.items, { folderId, ...query })).items,
    log: async (filters = {}, person = host) =>
      (await person.call(driveApi.activity, { id: folderId, ...filters })).items,
  };
}

/** A folder shared with two partners who may upload: one from a company, and one with none. */
export async function bidOf(pabal, settings = {}) {
  const company = await pabal.company();
  const host = await company.hire();
  const folder = await sharedFolderOf(host, settings);
  const join = async (person) => ({ ...person, share: await folder.admit(person) });
  return {
    company,
    host,
    folder,
    supplier: await join((await pabal.company({ name: '새봄정밀' })).admin),
    solo: await join(await pabal.outsider({ name: '오태식' })),
  };
}

export const namesOf = (items) => items.map((item) => item.name);

/** A zip's paths, each with its text, as another program reads them. */
export async function unzip(response) {
  const zip = await yauzl.fromBufferPromise(Buffer.from(await response.arrayBuffer()));
  const entries = {};
  for await (const entry of zip.eachEntry())
    entries[entry.fileName] = String(await buffer(await zip.openReadStreamPromise(entry)));
  return entries;
}
