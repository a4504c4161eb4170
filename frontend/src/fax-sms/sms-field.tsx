import { faxSmsApi, faxSmsErrors } from '@pabal/contract/fax-sms';
import { isLongSms, MAX_SMS_BYTES, SHORT_SMS_BYTES, smsBytes } from '@pabal/contract/fax-sms/sms-length';
import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useApi } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { Card } from '@/src/components/card';
import { useField, type FieldProps } from '@/src/components/inputs/fields';
import { TextBox } from '@/src/components/inputs/text-box';
import { Inline } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n';
import { useFormat } from '@/src/i18n/format';
import { useStrings } from './strings';

const ASCII_AND_HANGUL = /[\n -~가-힣ㄱ-ㅣ]+/g;

/** The encoding's tables are too large for the app, so the server is asked about anything unusual. */
function useUnsupportedCharacters(text: string) {
  const unusual = text.normalize('NFC').replace(ASCII_AND_HANGUL, ' ').trim();
  const { data } = useApi(
    faxSmsApi.checkSms,
    { body: unusual },
    { enabled: unusual !== '', keepPrevious: true },
  );
  return data?.unsupported.filter((character) => unusual.includes(character)) ?? [];
}

/** Counts bytes, and holds the form back while the text has a character that an SMS cannot carry. */
export function SmsField<Values extends FieldValues>({ form, name }: FieldProps<Values>) {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const { value, onChange, error } = useField({ form, name });
  const text = value as string;
  const unsupported = useUnsupportedCharacters(text);
  const hold = unsupported.length > 0 && faxSmsErrors.unsupportedCharacters(unsupported)[language];
  const { holds } = form;

  useEffect(() => {
    if (hold) holds.set(name, hold);
    return () => void holds.delete(name);
  }, [holds, name, hold]);

  const bytes = smsBytes(text);
  const isLong = isLongSms(text);

  return (
    <Card>
      <TextBox multiline label={t('message')} value={text} onChange={onChange} error={hold || error} />
      <Inline>
        <Capsule tone={isLong ? 'amber' : 'grey'} label={t(isLong ? 'long' : 'short')} />
        <Text variant="second" tone={bytes > MAX_SMS_BYTES ? 'red' : undefined}>
          {t('bytes', {
            bytes: format.number(bytes),
            limit: format.number(isLong ? MAX_SMS_BYTES : SHORT_SMS_BYTES),
          })}
        </Text>
      </Inline>
    </Card>
  );
}
