import { MAX_TITLE_LENGTH } from '@pabal/contract/documents';
import type { DocumentDetail, DocumentLink } from '@pabal/contract/documents/records';
import { dotted } from '@/src/i18n/format';

export const titleFromFileName = (name: string) =>
  name.replace(/(.)\.[a-z][a-z\d]{0,4}$/i, '$1').slice(0, MAX_TITLE_LENGTH);

export const numberAndTitle = ({ docNumber, title }: DocumentLink) => `${docNumber} ${title}`;

export const numberLine = ({ docNumber, received }: Pick<DocumentDetail, 'docNumber' | 'received'>) =>
  dotted(docNumber, received && `${received.senderName} ${received.senderNumber}`);
