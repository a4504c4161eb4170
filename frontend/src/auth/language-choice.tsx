import { Choice } from '@/src/components/inputs/chips';
import { chooseLanguage, useLanguage } from '@/src/i18n';
import { useStrings } from './strings';

export function LanguageChoice({ hideLabel, hint }: { hideLabel?: boolean; hint?: string }) {
  const t = useStrings();
  return (
    <Choice
      label={t('language')}
      hideLabel={hideLabel}
      hint={hint}
      options={[
        { value: 'ko', label: '한국어' },
        { value: 'en', label: 'English' },
      ]}
      value={useLanguage()}
      onChange={(language) => void chooseLanguage(language)}
    />
  );
}
