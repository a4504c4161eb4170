import { DrizzleQueryError } from 'drizzle-orm';
import { pino, stdSerializers, type DestinationStream, type LevelWithSilent } from 'pino';

// Drizzle puts a failed query's parameters in its error, and those are users' text.
const serializeError = (error: Error) =>
  error instanceof DrizzleQueryError && error.cause
    ? { message: error.cause.message, stack: error.cause.stack, query: error.query }
    : stdSerializers.err(error);

export const createLog = (level: LevelWithSilent = 'info', destination?: DestinationStream) =>
  pino({ level, serializers: { err: serializeError } }, destination);
