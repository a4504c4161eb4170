import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/src/components/button';
import { Column } from '@/src/components/layout';
import { Row } from '@/src/components/row';
import { useCommon } from '@/src/i18n/common';
import { palette } from '@/src/theme';
import type { LocalFile } from './local-file';
import { useStrings } from './viewer/strings';

interface Props {
  shots: LocalFile[];
  disabled: boolean;
  onChange: (shots: LocalFile[]) => void;
}

/** The pages of a scan, to put in order or take out. */
export function ScanShots({ shots, disabled, onChange }: Props) {
  const t = useStrings();
  const common = useCommon();
  return (
    <Column gap="sm">
      {shots.map((shot, index) => {
        const page = index + 1;
        const others = shots.filter((other) => other !== shot);
        return (
          <Row
            key={shot.uri}
            title={t('page', { page })}
            second={shot.name}
            leading={<Image source={shot.uri} accessibilityLabel="" cachePolicy="none" style={styles.shot} />}
            after={
              <>
                <IconButton
                  plain
                  icon="arrow-up"
                  label={t('moveUp', { page })}
                  disabled={disabled || index === 0}
                  onPress={() => onChange([...others.slice(0, index - 1), shot, ...others.slice(index - 1)])}
                />
                <IconButton
                  plain
                  icon="close"
                  label={common('remove', { name: t('page', { page }) })}
                  disabled={disabled}
                  onPress={() => onChange(others)}
                />
              </>
            }
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  shot: { width: 40, height: 52, marginVertical: -4, backgroundColor: palette.rule },
});
