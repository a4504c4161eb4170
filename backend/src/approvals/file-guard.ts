import { errors } from '@pabal/contract/core/errors';
import { Refusal } from '../core/refusal';
import type { FileGuard } from '../files/policy';

export const guardApprovalFile: FileGuard = () => Promise.reject(new Refusal(errors.notFound));
