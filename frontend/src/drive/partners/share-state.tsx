import { dayOf } from '@pabal/contract/core/days';
import { timeZoneLabel, type Share } from '@pabal/contract/drive/shares';
import { Capsule } from '@/src/components/capsule';
import { useLanguage } from '@/src/i18n';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

const looks = {
  invited: { tone: 'amber', icon: 'mail-outline' },
  active: { tone: 'green', icon: 'checkmark' },
  expired: { tone: 'red', icon: 'hourglass-outline' },
  revoked: { tone: 'grey', icon: 'ban-outline' },
  mailRefused: { tone: 'red', icon: 'alert' },
} as const;

/** An invite that never arrived is its own state to the host. */
export function lookOf({ state, mailRefused, actions }: Share) {
  const name = state === 'invited' && mailRefused && actions.includes('resend') ? 'mailRefused' : state;
  return { name, ...looks[name] } as const;
}

/** Deadlines are days in the host's time zone, wherever the device is. */
export const todayIn = (timeZone: string) => dayOf(new Date(), timeZone);

export function useDeadlineWords() {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const dayName = (day: string) =>
    day.startsWith(String(new Date().getFullYear())) ? format.weekday(day) : format.date(day);
  const until = (day: string | null) => (day ? t('until', { day: dayName(day) }) : t('noExpiry'));

  return {
    dayName,
    until,
    exactly: (day: string | null | undefined, timeZone: string) =>
      day ? t('untilExactly', { day: dayName(day), zone: timeZoneLabel(timeZone)[language] }) : t('noExpiry'),
    of({ state, expiresOn }: Share) {
      if (state === 'revoked') return '';
      return state === 'expired' && expiresOn ? t('endedOn', { day: dayName(expiresOn) }) : until(expiresOn);
    },
  };
}

export function ShareCapsules({ share }: { share: Share }) {
  const t = useStrings();
  const { name, tone } = lookOf(share);
  return (
    <>
      <Capsule tone={tone} label={t(name)} />
      {share.moreTimeAskedAt ? <Capsule tone="amber" label={t('wantsTime')} /> : null}
      {share.hasUploaded && <Capsule tone="blue" icon="arrow-up" label={t('hasUploaded')} />}
    </>
  );
}
