import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faFileCode } from '@fortawesome/free-solid-svg-icons/faFileCode';
import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeMediaCounts,
  JobFileCard,
} from '../../../components/common/JobFileCard';
import { ProgressPanel } from '../../../components/common/ProgressPanel';
import {
  AppBar,
  BottomBar,
  Button,
  ButtonRow,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenContent,
  SectionHeader,
  Switch,
  Text,
} from '../../../components/ui';
import type { Job } from '../../../domain/job/types';
import { listMedia } from '../../../domain/jobFile/format';
import { ExportFailure, MissingMedia } from '../components/ExportProblem';
import type { ExportState } from '../hooks/useJobExport';

const DOCUMENTS = [
  { name: 'report', icon: faFileLines },
  { name: 'stopList', icon: faFileExcel },
  { name: 'data', icon: faFileCode },
] as const;

interface ExportActions {
  shareFile(): void;
  shareWithoutMissingMedia(): void;
  cancelExport(): void;
  setIncludesMedia(includesMedia: boolean): void;
  goBack(): void;
}

interface ExportViewProps {
  job: Job;
  state: ExportState;
  includesMedia: boolean;
  actions: ExportActions;
}

function ExportFooter({
  state,
  actions,
}: Pick<ExportViewProps, 'state' | 'actions'>): ReactElement {
  const { t } = useTranslation();
  if ('fraction' in state) {
    return (
      <ProgressPanel
        label={t(`jobFile.export.${state.step}`)}
        fraction={state.fraction}
        onCancel={actions.cancelExport}
      />
    );
  }
  if (state.step === 'incomplete') {
    return (
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('jobFile.export.shareWithout')}
          onPress={actions.shareWithoutMissingMedia}
        />
        <Button label={t('common.retry')} onPress={actions.shareFile} />
      </ButtonRow>
    );
  }
  return (
    <Button
      icon={faArrowUpFromBracket}
      label={t('jobFile.export.submit')}
      onPress={actions.shareFile}
    />
  );
}

export function ExportScreenView({
  job,
  state,
  includesMedia,
  actions,
}: ExportViewProps): ReactElement {
  const { t } = useTranslation();
  const media = listMedia(job);
  return (
    <Screen>
      <AppBar title={t('jobFile.export.title')} onBack={actions.goBack} />
      <ScreenContent>
        {state.step === 'failed' && <ExportFailure error={state.error} />}
        {state.step === 'incomplete' && (
          <MissingMedia job={job} media={state.missingMedia} />
        )}
        <JobFileCard job={job} />
        <SectionHeader title={t('jobFile.export.contents')} />
        <ListCard>
          {DOCUMENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`jobFile.export.${name}`)}
              subtitle={t(`jobFile.export.${name}Hint`)}
            />
          ))}
          {media.length > 0 && (
            <ListRow
              leading={<IconTile icon={faImages} />}
              title={t('jobFile.export.includeMedia')}
              subtitle={describeMediaCounts(t, media)}
              trailing={
                <Switch
                  label={t('jobFile.export.includeMedia')}
                  value={includesMedia}
                  disabled={'fraction' in state}
                  onChange={actions.setIncludesMedia}
                />
              }
            />
          )}
        </ListCard>
        <Text variant="caption" color="onSurfaceVariant">
          {t('jobFile.export.pcHint')}
        </Text>
      </ScreenContent>
      <BottomBar>
        <ExportFooter state={state} actions={actions} />
      </BottomBar>
    </Screen>
  );
}
