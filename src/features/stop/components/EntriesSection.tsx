import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { MAX_ENTRIES_PER_STOP } from '../../../domain/job/limits';
import { getDwellMin } from '../../../domain/job/stopQueries';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import type { StopDetailProps } from '../types';
import { DraftRow, EntryRow } from './EntryRow';
import { InlineAction } from './InlineAction';

export function EntriesSection({
  state: { job, stop, drafts, canEdit },
  actions,
}: StopDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const entryCount = stop.entries.length;
  const max = MAX_ENTRIES_PER_STOP;
  const isFull = entryCount >= max;
  const duration = formatDuration(getDwellMin(stop, job.defaultDwellMin) * 60);
  return (
    <View>
      <SectionHeader
        title={t('stop.entries.title')}
        count={t('stop.entries.count', { used: entryCount, max })}
        trailing={
          canEdit && (
            <InlineAction
              label={t('stop.entries.add')}
              disabled={isFull}
              onPress={actions.openEntry}
            />
          )
        }
      />
      <ListCard>
        {stop.entries.map((entry, index) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            number={index + 1}
            onPress={canEdit ? () => actions.openEntry(entry.id) : undefined}
          />
        ))}
        {drafts.map(draft => (
          <DraftRow
            key={`draft-${draft.entryId}`}
            draft={draft}
            onPress={() => actions.openEntry(draft.entryId)}
          />
        ))}
        {entryCount + drafts.length === 0 ? (
          <ListRow
            title={t('stop.entries.empty')}
            subtitle={t('stop.entries.defaultDwell', { duration })}
            leading={<IconTile icon={faNoteSticky} />}
            onPress={canEdit ? () => actions.openEntry() : undefined}
          />
        ) : (
          <Text variant="caption" color="onSurfaceVariant" style={styles.total}>
            {joinDetails([
              t('stop.entries.total', { duration }),
              isFull && t('stop.entries.limitReached', { max }),
            ])}
          </Text>
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: spacing.sm } });
