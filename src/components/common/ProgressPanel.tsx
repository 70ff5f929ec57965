import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Button, ProgressBar, Text } from '../ui';

interface ProgressPanelProps {
  label: string;
  /** In 0..1. */
  fraction: number;
  onCancel: () => void;
}

/** Replaces a screen's primary action while long work runs. */
export function ProgressPanel({
  label,
  fraction,
  onCancel,
}: ProgressPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.progress}>
        <Text variant="captionStrong" tabular>
          {`${label} · ${Math.floor(fraction * 100)}%`}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button
        variant="tonal"
        size="compact"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.button,
  },
  progress: { flex: 1, gap: spacing.sm },
});
