import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPeopleArrows } from '@fortawesome/free-solid-svg-icons/faPeopleArrows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobBanners } from '../../../components/common/JobBanners';
import {
  AppBar,
  Banner,
  IconButton,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import { isStopWithdrawn } from '../../../domain/job/stopQueries';
import { ClipsSection } from '../components/ClipsSection';
import { EarlierNotesSection } from '../components/EarlierNotesSection';
import { EntriesSection } from '../components/EntriesSection';
import { PhotosSection } from '../components/PhotosSection';
import { StopBottomBar } from '../components/StopBottomBar';
import { StopSummaryCard } from '../components/StopSummaryCard';
import type { StopDetailProps } from '../types';

export function StopDetailScreenView(props: StopDetailProps): ReactElement {
  const { t } = useTranslation();
  const { job, stop, canEdit, canAddMedia, earlierNotes } = props.state;
  const { goBack, editStop, openConflict } = props.actions;
  const isArchived = job.state === 'archived';
  const isWithdrawn = isStopWithdrawn(stop);
  return (
    <Screen>
      <AppBar
        title={t('stop.title', {
          number: stop.seq + 1,
          total: job.stops.length,
        })}
        onBack={goBack}
        actions={
          canEdit &&
          !isWithdrawn && (
            <IconButton
              icon={faPen}
              label={t('common.editStop')}
              onPress={editStop}
            />
          )
        }
      />
      <ScreenContent>
        <JobBanners job={job} onOpenConflict={openConflict} />
        {isArchived && (
          <Banner
            tone="neutral"
            icon={faBoxArchive}
            title={t('stop.archived.title')}
            message={t('stop.archived.message')}
          />
        )}
        {isWithdrawn && (
          <Banner
            tone="shared"
            icon={faPeopleArrows}
            title={t('stop.withdrawn.title')}
            message={canEdit ? t('stop.withdrawn.message') : undefined}
          />
        )}
        <StopSummaryCard {...props} />
        <EntriesSection {...props} />
        {canEdit && !canAddMedia && (
          <Banner
            tone="neutral"
            icon={faLock}
            title={t('media.scopeOff.title')}
            message={t('media.scopeOff.message')}
          />
        )}
        <PhotosSection {...props} />
        <ClipsSection {...props} />
        {earlierNotes.length > 0 && (
          <EarlierNotesSection notes={earlierNotes} />
        )}
      </ScreenContent>
      <StopBottomBar {...props} />
    </Screen>
  );
}
