import { dayOf, DEFAULT_TIME_ZONE } from '@pabal/contract/core/days';
import { useIdentity } from '@/src/api/session';

/** Today in the organization's time zone, wherever the device is. */
export const useToday = () => dayOf(new Date(), useIdentity().org?.timeZone ?? DEFAULT_TIME_ZONE);
