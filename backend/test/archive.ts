import { documentsApi } from '@pabal/contract/documents';

/** Uploads a file and registers it. */
export async function archive(person, { name = 'note.txt', content = '-', ...details } = {}) {
  const { id: fileId } = await person.upload(name, content);
  return person.call(documentsApi.register, { title: 'Untitled', type: 'General', fileId, ...details });
}

/** Uploads a file and makes it the main file of the document's next version. */
export async function replaceFile(person, { id, version }, { name = 'note.txt', content, ...details }) {
  const { id: fileId } = await person.upload(name, content);
  return person.call(documentsApi.addVersion, { id, baseVersion: version, fileId, ...details });
}

/** Every hit, paged to the end. */
export async function searchAll(person, input = {}) {
  const hits = [];
  let cursor;
  do {
    const page = await person.call(documentsApi.search, { ...input, cursor });
    hits.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return hits;
}

export const titlesFound = async (person, input = {}) =>
  (await searchAll(person, input)).map((hit) => hit.title);
