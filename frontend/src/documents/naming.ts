import type { DocumentLink } from '@pabal/contract/documents/records';

export const titleFromFileName = (name: string) => name.replace(/(.)\.[a-z][a-z\d]{0,4}$/i, '$1');

export const numberAndTitle = ({ docNumber, title }: DocumentLink) => `${docNumber} ${title}`;
