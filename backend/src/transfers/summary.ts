import pick from 'lodash/pick.js';
import { transfers, type TransferRow } from './tables';

/** What both sides may know. It is picked by name, so a new column stays private until it is listed here. */
const summaryFields = [
  'id',
  'title',
  'docNumber',
  'fromOrgId',
  'fromOrgName',
  'sentAt',
  'openBy',
  'supersedesId',
  'replyToId',
  'supersededAt',
] as const;

export const summaryColumns = pick(transfers, summaryFields);

export const withStanding = <Row extends Pick<TransferRow, (typeof summaryFields)[number]>>(row: Row) => ({
  ...row,
  isCorrection: row.supersedesId !== null,
  isReply: row.replyToId !== null,
  isSuperseded: row.supersededAt !== null,
});

export const envelopeOf = (transfer: TransferRow) =>
  withStanding(pick(transfer, [...summaryFields, 'type', 'date', 'senderName']));
