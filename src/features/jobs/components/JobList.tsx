import { FlashList } from '@shopify/flash-list';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { JobCard } from '../../../components/common/JobCard';
import { useIsTour } from '../../../components/common/useIsTour';
import { SectionHeader } from '../../../components/ui';
import type { JobSummary } from '../../../domain/job/types';
import type { SyncStatus } from '../../../hooks/useSyncStatus';
import { sizes, spacing } from '../../../theme/tokens';
import type { JobListItem, JobListSection } from '../jobListItems';
import { FeaturedJobCard } from './FeaturedJobCard';
import { SyncStatusLabel } from './SyncStatusLabel';

export interface JobListActions {
  openJob: (job: JobSummary) => void;
  openJobMenu: (job: JobSummary) => void;
  refreshJobs: () => void;
}

interface JobListProps {
  items: JobListItem[];
  header: ReactElement;
  syncStatus: SyncStatus;
  isRefreshing: boolean;
  isScreenFocused: boolean;
  actions: JobListActions;
  onEndReached: () => void;
}

function formatJobCount({
  name,
  jobs,
  hasMore,
}: JobListSection): string | undefined {
  return name === 'upcoming'
    ? `${jobs.length}${hasMore ? '+' : ''}`
    : undefined;
}

function isWithinWeek({ date }: JobSummary): boolean {
  return Math.abs(differenceInCalendarDays(parseISO(date), Date.now())) < 7;
}

export function JobList({
  items,
  header,
  syncStatus,
  isRefreshing,
  isScreenFocused,
  actions,
  onEndReached,
}: JobListProps): ReactElement {
  const { t } = useTranslation();
  const isTour = useIsTour();

  function renderItem(item: JobListItem, index: number): ReactElement {
    if (item.type === 'header') {
      return (
        <SectionHeader
          title={t(`jobs.sections.${item.section.name}`)}
          count={formatJobCount(item.section)}
          trailing={
            index === 0 && !isTour && <SyncStatusLabel status={syncStatus} />
          }
        />
      );
    }
    const { job } = item;
    const handlers = {
      onPress: () => actions.openJob(job),
      onOpenMenu: () => actions.openJobMenu(job),
    };
    return (
      <View style={styles.card}>
        {item.type === 'featuredJob' ? (
          <FeaturedJobCard
            summary={job}
            isScreenFocused={isScreenFocused}
            {...handlers}
          />
        ) : (
          <JobCard
            job={job}
            dateLabel={isWithinWeek(job) ? 'weekday' : 'month'}
            {...handlers}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={actions.refreshJobs}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    // The last card scrolls clear of the floating button.
    paddingBottom: sizes.button + spacing.xl,
  },
  card: { paddingBottom: spacing.sm },
});
