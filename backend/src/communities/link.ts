import { errors } from '@pabal/contract/core/errors';
import type { FindLink } from '../auth/links';
import { Refusal } from '../core/refusal';

export const findCommunityLink: FindLink = () => Promise.reject(new Refusal(errors.notFound));
