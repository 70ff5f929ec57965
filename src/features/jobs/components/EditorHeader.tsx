import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { JobBanners } from '../../../components/common/JobBanners';
import {
  Chip,
  IconTile,
  ListRow,
  SectionHeader,
  Switch,
  Text,
} from '../../../components/ui';
import type { Permissions } from '../../../domain/company/permissions';
import type { Job } from '../../../domain/job/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { type EndpointActions, EndpointsCard } from './EndpointsCard';

export interface EditorHeaderProps {
  job: Job;
  permissions: Pick<Permissions, 'canEdit' | 'canImport'>;
  actions: EndpointActions & {
    editDetails: () => void;
    setManualOrder: (manualOrder: boolean) => void;
    addStops: () => void;
    importStops: () => void;
    scanStops: () => void;
    openConflict: () => void;
  };
}

export function EditorHeader({
  job,
  permissions: { canEdit, canImport },
  actions,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const editActions = canEdit ? actions : undefined;
  return (
    <View style={styles.header}>
      <JobBanners job={job} onOpenConflict={actions.openConflict} />
      <EndpointsCard endpoints={job} actions={editActions}>
        <ListRow
          overline={t('jobs.form.defaultDwell')}
          title={formatDuration(job.defaultDwellMin * 60)}
          leading={<IconTile icon={faStopwatch} />}
          onPress={editActions?.editDetails}
        />
      </EndpointsCard>
      <View>
        <SectionHeader
          title={t('jobEditor.stops')}
          count={job.stops.length}
          trailing={
            <View style={styles.lockControl}>
              <Text aria-hidden variant="caption" color="onSurfaceVariant">
                {t('jobEditor.lockOrder')}
              </Text>
              <Switch
                label={t('jobEditor.lockOrder')}
                value={job.manualOrder}
                disabled={!canEdit}
                onChange={actions.setManualOrder}
              />
            </View>
          }
        />
        {canEdit && (
          <View style={styles.chips}>
            <Chip
              isHighlighted
              icon={faMagnifyingGlass}
              label={t('jobEditor.addAddress')}
              onPress={actions.addStops}
              style={styles.chip}
            />
            {canImport && (
              <View style={styles.importChips}>
                <Chip
                  icon={faFileExcel}
                  label={t('jobEditor.import')}
                  onPress={actions.importStops}
                  style={styles.chip}
                />
                <Chip
                  icon={faCamera}
                  label={t('jobEditor.scan')}
                  onPress={actions.scanStops}
                  style={styles.chip}
                />
              </View>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  lockControl: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  // On a narrow phone, Import and Scan wrap to the next line together.
  importChips: {
    flexGrow: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  chip: { flexGrow: 1 },
});
