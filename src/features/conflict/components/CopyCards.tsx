import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { Card, IconTile, Text } from '../../../components/ui';
import { countDoneStops } from '../../../domain/job/stopQueries';
import type { JobConflict } from '../../../domain/sync/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { COPIES } from '../copies';

export function CopyCards({
  conflict: { phoneJob, companyJob, changedBy },
}: {
  conflict: JobConflict;
}): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const detailsByChoice = {
    phone: { job: phoneJob, author: t('conflict.changedBy.self') },
    company: {
      job: companyJob,
      author: t(`conflict.changedBy.${changedBy.kind}`, {
        name: changedBy.name,
      }),
    },
  };
  return (
    <View style={styles.row}>
      {COPIES.map(({ choice, icon, tone }) => {
        const { job, author } = detailsByChoice[choice];
        return (
          <Card key={choice} accessible style={styles.card}>
            <IconTile icon={icon} tone={tone} />
            <Text variant="bodyStrong" color={tone} style={styles.title}>
              {t(`conflict.copies.${choice}`)}
            </Text>
            <Text variant="caption">
              {t('jobs.today.progress', {
                doneCount: countDoneStops(job),
                count: job.stops.length,
              })}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {joinDetails([author, formatInstant(job.updatedAt)], '\n')}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { marginTop: spacing.xs },
});
