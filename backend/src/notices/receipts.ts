import { errors } from '@pabal/contract/core/errors';
import { Refusal } from '../core/refusal';
import type { OpenItem } from '../receipts/routes';

export const openNotice: OpenItem = () => Promise.reject(new Refusal(errors.notFound));
