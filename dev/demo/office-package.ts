import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';

export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

export interface Part {
  name: string;
  /** The end of its content type. */
  type: string;
  xml: string;
  /** The parts that it refers to as `rId1`, `rId2` and so on. */
  links?: [relation: string, name: string][];
}

/** The same entries always give the same bytes. */
export function zipOf(entries: Record<string, string | Buffer>, { compress = true } = {}) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(entries))
    zip.addBuffer(Buffer.from(content), name, { compress, mtime: new Date(2020, 0) });
  zip.end();
  return buffer(zip.outputStream);
}

function relationsOf({ name, links = [] }: Pick<Part, 'name' | 'links'>): [string, string] {
  const { dir, base } = path.posix.parse(name);
  const relations = links.map(
    ([relation, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${relation}" Target="${path.posix.relative(dir, target)}"/>`,
  );
  return [
    path.posix.join(dir, '_rels', `${base}.rels`),
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relations.join('')}</Relationships>`,
  ];
}

/** An Office Open XML file whose main part is the first. */
export function officePackage(...parts: [Part, ...Part[]]) {
  const types = parts.map(
    ({ name, type }) =>
      `<Override PartName="/${name}" ContentType="application/vnd.openxmlformats-officedocument.${type}+xml"/>`,
  );
  return zipOf({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${types.join('')}</Types>`,
    ...Object.fromEntries([
      relationsOf({ name: '', links: [['officeDocument', parts[0].name]] }),
      ...parts.map(({ name, xml }): [string, string] => [name, xml]),
      ...parts.filter((part) => part.links).map(relationsOf),
    ]),
  });
}
