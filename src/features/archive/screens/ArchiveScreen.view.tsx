import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '../../../components/common/ErrorState';
import { JobCard } from '../../../components/common/JobCard';
import {
  AppBar,
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenContent,
  SectionHeader,
} from '../../../components/ui';
import type { JobSummary } from '../../../domain/job/types';
import { spacing } from '../../../theme/tokens';
import { ArchivedJobMenu } from '../components/ArchivedJobMenu';
import type { ArchiveActions } from '../types';
import { styles } from './ArchiveScreen.styles';

interface ArchiveViewProps {
  status: 'pending' | 'error' | 'success';
  jobs: JobSummary[];
  actions: ArchiveActions;
}

export function ArchiveScreenView({
  status,
  jobs,
  actions,
}: ArchiveViewProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = spacing.sm + useSafeAreaInsets().bottom;
  // The job stays set while the sheet animates out.
  const [menu, setMenu] = useState<{ job: JobSummary; isOpen: boolean }>();

  function renderJob({ item: job }: { item: JobSummary }): ReactElement {
    return (
      <View style={styles.item}>
        <JobCard
          job={job}
          dateLabel="month"
          onPress={() => actions.viewJob(job)}
          onOpenMenu={() => setMenu({ job, isOpen: true })}
        />
      </View>
    );
  }

  return (
    <Screen>
      <AppBar
        title={t('archive.title')}
        onBack={actions.goBack}
        actions={
          <IconButton
            icon={faLock}
            label={t('archive.lock')}
            onPress={actions.lockArchive}
          />
        }
      />
      {jobs.length > 0 ? (
        <FlashList
          data={jobs}
          keyExtractor={job => job.id}
          renderItem={renderJob}
          ListHeaderComponent={<SectionHeader title={t('archive.listTitle')} />}
          onEndReached={actions.loadMoreJobs}
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      ) : (
        <ScreenContent>
          {status === 'pending' && <ListSkeleton />}
          {status === 'error' && <ErrorState onRetry={actions.reloadJobs} />}
          {status === 'success' && (
            <EmptyState
              icon={faBoxArchive}
              title={t('archive.emptyTitle')}
              message={t('archive.emptyMessage')}
            >
              <Button label={t('common.backToJobs')} onPress={actions.goBack} />
            </EmptyState>
          )}
        </ScreenContent>
      )}
      {menu && (
        <ArchivedJobMenu
          {...menu}
          actions={actions}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
}
