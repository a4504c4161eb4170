import { createHash } from 'node:crypto';
import type * as z from 'zod';

export const SAMPLE_ID = '0190a1b2-c3d4-7e5f-8a6b-7c8d9e0f1a2b';

const today = () => new Date().toISOString().slice(0, 10);

/** The same place always has the same id, and no two places share one. */
const idAt = (path: string[]) =>
  SAMPLE_ID.slice(0, -12) + createHash('sha256').update(path.join()).digest('hex').slice(-12);

// Outputs declare days and zones as plain strings, so the field's name has to tell.
function sampleText(format: string | undefined, path: string[]) {
  const field = path.at(-1);
  if (format === 'uuid' || field === 'id') return idAt(path);
  if (format === 'date-time' || format === 'datetime') return new Date().toISOString();
  if (format === 'date' || /^(day|date|from|to)$|(Day|Date|On|Until)$/.test(field)) return today();
  return field === 'timeZone' ? 'Asia/Seoul' : `Sample ${field}`;
}

/** A value that a schema could output: every field filled, one row in each list, and every action offered. */
export function sampleOf(schema: z.ZodType, path: string[] = []): unknown {
  const { def } = schema;
  if (['nextCursor', 'parentId'].includes(path.at(-1))) return null;

  switch (def.type) {
    case 'object':
      return Object.fromEntries(
        Object.keys(def.shape).map((key) => [key, sampleOf(def.shape[key], [...path, key])]),
      );
    case 'array':
      return def.element.def.type === 'enum' ? def.element.options : [sampleOf(def.element, path)];
    case 'record':
      return Object.fromEntries(
        (def.keyType.options ?? []).map((key) => [key, sampleOf(def.valueType, [...path, key])]),
      );
    case 'optional':
    case 'nullable':
    case 'default':
      return sampleOf(def.innerType, path);
    case 'pipe':
      return sampleOf(def.out.def.type === 'transform' ? def.in : def.out, path);
    case 'union':
      return sampleOf(def.options[0], path);
    case 'enum':
      return schema.options[0];
    case 'literal':
      return def.values[0];
    case 'string':
      return sampleText(def.format ?? schema.meta()?.format, path);
    case 'number':
      return 1;
    case 'boolean':
      return true;
    default:
      throw new Error(`No sample for the ${def.type} at ${path.join('.')}`);
  }
}
