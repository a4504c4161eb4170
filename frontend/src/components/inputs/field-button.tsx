import { useCommon } from '@/src/i18n/common';
import { Icon, type IconName } from '../icon';
import { layout } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { fieldBox } from './labelled';

interface Props {
  label: string;
  text?: string;
  error?: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a dialog. */
export function FieldButton({ label, text, error, icon, onPress }: Props) {
  const t = useCommon();
  return (
    <Touchable
      aria-label={text ? `${label}: ${text}` : label}
      onPress={onPress}
      style={[layout.inline, fieldBox(error)]}
    >
      <Text tone={text ? undefined : 'grey'} numberOfLines={1} style={layout.grow}>
        {text || t('choose')}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}
