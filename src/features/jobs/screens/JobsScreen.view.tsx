import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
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
import { useIsTour } from '../../../components/common/useIsTour';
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
  isScreenFocused: boolean;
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
  isScreenFocused,
  actions,
}: JobsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const isTour = useIsTour();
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
      {isTour && (
        <Banner
          tone="primary"
          icon={faCompass}
          title={t('access.tour.title')}
          message={t('access.tour.message')}
        />
      )}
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
              label={t('archive.title')}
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
            isScreenFocused={isScreenFocused}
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
