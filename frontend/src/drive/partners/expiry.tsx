import { addDays } from '@pabal/contract/core/days';
import { driveApi } from '@pabal/contract/drive';
import { isOpenState, type Share } from '@pabal/contract/drive/shares';
import { Button } from '@/src/components/button';
import { Choice } from '@/src/components/inputs/chips';
import { DateInput } from '@/src/components/inputs/date-input';
import { fieldOf } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
import { Column, Inline } from '@/src/components/layout';
import { confirm } from '@/src/components/overlays/prompts';
import { toast } from '@/src/components/overlays/toasts';
import { useAction } from '@/src/hooks/use-action';
import { todayIn, useDeadlineWords } from './share-state';
import { translate, useStrings } from './strings';

const PRESET_DAYS = [3, 7, 14, 30];
const USUAL_DAYS = 7;
const EXTENSION_DAYS = [1, 2, 7];
const NO_EXPIRY = 'never';

function ExpiryInput({
  value,
  onChange,
  timeZone,
  ...labels
}: InputProps<string | null> & { timeZone: string }) {
  const t = useStrings();
  const deadline = useDeadlineWords();
  const presets = PRESET_DAYS.map((count) => ({
    value: addDays(todayIn(timeZone), count),
    label: t('inDays', { count }),
  }));

  return (
    <Column gap="none">
      <DateInput
        {...labels}
        hint={value === '' ? undefined : deadline.exactly(value, timeZone)}
        value={value ?? undefined}
        // A half-typed day, or 30 February, arrives as no day. That is an error, and not "no expiry".
        onChange={(day) => onChange(day ?? '')}
      />
      <Choice
        hideLabel
        label={t('lastDayPresets')}
        options={[...presets, { value: NO_EXPIRY, label: t('noExpiry') }]}
        value={value ?? NO_EXPIRY}
        onChange={(day) => onChange(day === NO_EXPIRY ? null : day)}
      />
    </Column>
  );
}

export const ExpiryField = fieldOf(ExpiryInput);

/** The deadline that several open shares have in common, as in a bid, or else a week from today. */
export function usualLastDay(shares: Share[], timeZone: string) {
  const days = shares.filter((share) => isOpenState(share.state)).map((share) => share.expiresOn);
  const common = days.find((day, index) => day && days.indexOf(day) < index);
  return common ?? addDays(todayIn(timeZone), USUAL_DAYS);
}

/** A day in the past ends the share, so it is submitted only after a confirmation. */
export function confirmIfPast(day: string | null | undefined, timeZone: string, submit: () => void) {
  if (!day || day >= todayIn(timeZone)) return submit();
  void confirm({
    title: translate('pastTitle'),
    text: translate('pastText'),
    action: translate('endShare'),
    danger: true,
  }).then((agreed) => agreed && submit());
}

/** Extends a share in one tap: from its last day or, once that has passed, from today. */
export function ExtendButtons({ share }: { share: Share }) {
  const t = useStrings();
  const { dayName } = useDeadlineWords();
  const extend = useAction(driveApi.changeShare, {
    onDone: ({ partnerName, expiresOn }) =>
      expiresOn && toast(t('extended', { name: partnerName, day: dayName(expiresOn) })),
  });
  if (!share.expiresOn) return null;
  const isExpired = share.state === 'expired';
  const from = isExpired ? todayIn(share.timeZone) : share.expiresOn;

  return (
    <Inline>
      {(isExpired ? [0, ...EXTENSION_DAYS] : EXTENSION_DAYS).map((count) => (
        <Button
          key={count}
          small
          grow
          kind="outline"
          label={count ? t('moreDays', { count }) : t('throughToday')}
          disabled={extend.isPending}
          onPress={() => extend.run({ id: share.id, expiresOn: addDays(from, count) })}
        />
      ))}
    </Inline>
  );
}
