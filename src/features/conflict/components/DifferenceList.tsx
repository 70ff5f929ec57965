import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccessBanner } from '../../../components/common/AccessBanner';
import { Banner, SectionHeader, Text } from '../../../components/ui';
import type { JobConflict } from '../../../domain/sync/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { buildJobRows, buildStopRows } from '../comparisonRows';
import { ComparisonCard } from './ComparisonCard';
import { CopyCards } from './CopyCards';

export function DifferenceList({
  conflict,
}: {
  conflict: JobConflict;
}): ReactElement {
  const { t } = useTranslation();
  const localization = { t, ...useFormatter() };
  const jobRows = buildJobRows(localization, conflict);
  const { stops } = conflict.differences;

  const header = (
    <>
      <View style={styles.summary}>
        <AccessBanner />
        <CopyCards conflict={conflict} />
        <Banner
          tone="success"
          icon={faShieldHalved}
          title={t('conflict.safeTitle')}
          message={t('conflict.safeMessage')}
        />
        {jobRows.length + stops.length === 0 && (
          <Text color="onSurfaceVariant">{t('conflict.identical')}</Text>
        )}
      </View>
      {jobRows.length > 0 && (
        <>
          <SectionHeader title={t('jobs.form.detailsTitle')} />
          <ComparisonCard rows={jobRows} />
        </>
      )}
      {stops.length > 0 && (
        <SectionHeader title={t('conflict.stopsTitle')} count={stops.length} />
      )}
    </>
  );
  return (
    <FlashList
      data={stops}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ComparisonCard
          title={(item.phoneStop ?? item.companyStop)?.place.label}
          rows={buildStopRows(localization, item)}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { gap: spacing.sm, marginBottom: spacing.sm },
});
