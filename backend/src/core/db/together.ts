/**
 * `Promise.all` for statements sent at once in a transaction. When one fails, those behind it fail too, and
 * theirs must not be the error that is thrown.
 */
export async function together<Statements extends Promise<unknown>[] | []>(statements: Statements) {
  await Promise.allSettled(statements);
  return Promise.all(statements);
}
