import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, SegmentedControl, Text } from '../../../components/ui';
import type { Settings } from '../../../store/settingsStore';
import { spacing } from '../../../theme/tokens';

interface SegmentedSettingProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | 'system';
  onChange: (value: Value | 'system') => void;
}

/** Offers the phone's own setting first, then `options`. */
function SegmentedSetting<Value extends string>({
  options,
  ...controlProps
}: SegmentedSettingProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.setting}>
      <Text variant="bodyStrong">{controlProps.label}</Text>
      <SegmentedControl<Value | 'system'>
        {...controlProps}
        options={[{ value: 'system', label: t('settings.system') }, ...options]}
      />
    </View>
  );
}

interface DisplayCardProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function DisplayCard({
  settings,
  onChange,
}: DisplayCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SegmentedSetting
        label={t('settings.theme.label')}
        options={[
          { value: 'light', label: t('settings.theme.light') },
          { value: 'dark', label: t('settings.theme.dark') },
        ]}
        value={settings.theme}
        onChange={theme => onChange({ theme })}
      />
      <SegmentedSetting
        label={t('settings.language')}
        options={[
          { value: 'en', label: 'English' },
          { value: 'ko', label: '한국어' },
        ]}
        value={settings.language}
        onChange={language => onChange({ language })}
      />
      <SegmentedSetting
        label={t('settings.distanceUnit.label')}
        options={[
          { value: 'km', label: t('settings.distanceUnit.km') },
          { value: 'mi', label: t('settings.distanceUnit.mi') },
        ]}
        value={settings.distanceUnit}
        onChange={distanceUnit => onChange({ distanceUnit })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  setting: { gap: spacing.sm },
});
