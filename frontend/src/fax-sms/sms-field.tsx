import { faxSmsApi, faxSmsErrors } from '@pabal/contract/fax-sms';
import { isLongSms, MAX_SMS_BYTES, SHORT_SMS_BYTES, smsBytes } from '@pabal/contract/fax-sms/sms-length';
import { useApi } from '@/src/api/queries';
import { Capsule } from '@/src/components/capsule';
import { Card } from '@/src/components/card';
import { fieldOf } from '@/src/components/inputs/fields';
import type { InputProps } from '@/src/components/inputs/labelled';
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

function SmsContent({ error, ...input }: InputProps<string>) {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const unsupported = useUnsupportedCharacters(input.value);
  const bytes = smsBytes(input.value);
  const isLong = isLongSms(input.value);

  return (
    <Card>
      <TextBox
        multiline
        {...input}
        error={unsupported.length > 0 ? faxSmsErrors.unsupportedCharacters(unsupported)[language] : error}
      />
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

export const SmsField = fieldOf(SmsContent);
