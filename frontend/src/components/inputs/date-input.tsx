import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { useLanguage } from '@/src/i18n';
import { useCommon } from '@/src/i18n/common';
import { useFormat } from '@/src/i18n/format';
import { Button } from '../button';
import { Inline, layout } from '../layout';
import { Dialog } from '../overlays/dialog';
import { FieldButton } from './field-button';
import { Labelled, type DateProps } from './labelled';

export function DateInput({ withTime, value, onChange, ...labels }: DateProps) {
  const t = useCommon();
  const format = useFormat();
  const language = useLanguage();
  const [picking, setPicking] = useState<Date>();

  function finish(date?: Date) {
    setPicking(undefined);
    onChange(date && (withTime ? date.toISOString() : dayjs(date).format('YYYY-MM-DD')));
  }

  return (
    <Labelled {...labels}>
      <FieldButton
        {...labels}
        icon="calendar-outline"
        text={value && (withTime ? format.dateTime : format.date)(value)}
        onPress={() => setPicking(dayjs(value || undefined).toDate())}
      />
      {picking && (
        <Dialog scrolls={false} title={labels.label} onClose={() => setPicking(undefined)}>
          <View style={layout.centered}>
            <DatePicker
              theme="dark"
              locale={language}
              mode={withTime ? 'datetime' : 'date'}
              date={picking}
              onDateChange={setPicking}
            />
          </View>
          <Inline>
            <Button grow kind="outline" tone="grey" label={t('clear')} onPress={() => finish()} />
            <Button grow label={t('done')} onPress={() => finish(picking)} />
          </Inline>
        </Dialog>
      )}
    </Labelled>
  );
}
