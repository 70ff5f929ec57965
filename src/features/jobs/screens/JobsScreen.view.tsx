import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessBanner } from '../../../components/common/AccessBanner';
import { ErrorState } from '../../../components/common/ErrorState';
import {
  AppBar,
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import type { Permissions } from '../../../domain/company/permissions';
import type { SyncStatus } from '../../../hooks/useSyncStatus';
import { JobList, type JobListActions } from '../components/JobList';
import type { JobSections } from '../hooks/useJobSections';
import { buildJobListItems } from '../jobListItems';
import { styles } from './JobsScreen.styles';

interface JobsScreenViewProps {
  jobSections: JobSections;
  permissions: Pick<Permissions, 'canEdit' | 'canImport'>;
  syncStatus: SyncStatus;
  isRefreshing: boolean;
  actions: JobListActions & {
    createJob: () => void;
    importFile: () => void;
    openSearch: () => void;
    openArchive: () => void;
    openRejectedChanges: () => void;
  };
}

export function JobsScreenView({
  jobSections: { status, sections, loadNextPage, refetchSections },
  permissions: { canEdit, canImport },
  syncStatus,
  isRefreshing,
  actions,
}: JobsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const items = status === 'success' ? buildJobListItems(sections) : [];
  const newJobProps = {
    icon: canEdit ? faPlus : faLock,
    label: t('jobs.newJob'),
    disabled: !canEdit,
    onPress: actions.createJob,
  };
  const banners = (
    <View style={styles.banners}>
      <AccessBanner />
      {syncStatus.rejectedCount > 0 && (
        <Banner
          tone="error"
          icon={faCircleExclamation}
          title={t('sync.rejectedBanner.title', {
            count: syncStatus.rejectedCount,
          })}
          action={{
            label: t('sync.rejectedBanner.action'),
            onPress: actions.openRejectedChanges,
          }}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <AppBar
        title={t('common.tabs.jobs')}
        actions={
          <>
            <IconButton
              icon={faMagnifyingGlass}
              label={t('jobs.search.label')}
              onPress={actions.openSearch}
            />
            {canImport && (
              <IconButton
                icon={faFileImport}
                label={t('jobs.importFile')}
                onPress={actions.importFile}
              />
            )}
            <IconButton
              icon={faBoxArchive}
              label={t('jobs.archive')}
              onPress={actions.openArchive}
            />
          </>
        }
      />
      {items.length > 0 ? (
        <>
          <JobList
            items={items}
            header={banners}
            syncStatus={syncStatus}
            isRefreshing={isRefreshing}
            actions={actions}
            onEndReached={loadNextPage}
          />
          <Button {...newJobProps} style={styles.floatingButton} />
        </>
      ) : (
        <ScreenContent>
          {banners}
          {status === 'pending' && <ListSkeleton rowCount={6} />}
          {status === 'error' && <ErrorState onRetry={refetchSections} />}
          {status === 'success' && (
            <EmptyState
              icon={faRoute}
              title={t('jobs.empty.title')}
              message={t(
                canEdit ? 'jobs.empty.message' : 'jobs.empty.readOnlyMessage',
              )}
            >
              <Button {...newJobProps} />
            </EmptyState>
          )}
        </ScreenContent>
      )}
    </Screen>
  );
}
