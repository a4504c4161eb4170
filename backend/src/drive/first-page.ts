import { pageInput, type PageInput } from '@pabal/contract/core/fields';
import { sql, type SQL } from 'drizzle-orm';

export const USUAL_LIMIT = pageInput.parse({}).limit;

/** The page that most requests ask for, which a hot list keeps as a prepared statement. */
export const isUsualPage = ({ cursor, limit }: PageInput) => !cursor && limit === USUAL_LIMIT;

/** Ends an `order by`. With its limit as a parameter, PostgreSQL would plan the statement anew each time. */
export const withLimit = (orderBy: SQL[], limit: number) =>
  sql`${sql.join(orderBy, sql`, `)} limit ${limit}`.inlineParams();

/** A placeholder that the planner cannot look into, so that it keeps one plan for every value. */
export const anyId = (name: string) => sql`(select ${sql.placeholder(name)}::uuid)`;
