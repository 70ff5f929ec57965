import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import { Badge, Icon, Text, Touchable } from '../../../components/ui';
import type { StopEntry } from '../../../domain/job/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme/tokens';
import type { EntryDraft } from '../entryDrafts';

interface EntryRowProps {
  entry: StopEntry;
  number: number;
  /** Without it, the row is read-only. */
  onPress?: () => void;
}

export function EntryRow({
  entry,
  number,
  onPress,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const dwell = useFormatter().formatDuration(entry.dwellMin * 60);
  const note = entry.note || t('stop.entries.noNote');
  const content = (
    <>
      <View style={styles.dwell}>
        <Badge label={dwell} />
      </View>
      <Text
        color={entry.note ? 'onSurface' : 'onSurfaceVariant'}
        selectable={!onPress}
        style={styles.note}
      >
        {note}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={joinDetails(
        [t('stop.entries.label', { number }), dwell, note],
        ', ',
      )}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface DraftRowProps {
  draft: EntryDraft;
  onPress: () => void;
}

export function DraftRow({ draft, onPress }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const label = t('stop.draft.label');
  const note = draft.note || t('stop.entries.noNote');
  return (
    <Touchable
      aria-label={`${label}, ${note}`}
      onPress={onPress}
      style={[styles.row, styles.draftRow]}
    >
      <View style={styles.draft}>
        <Badge tone="warning" icon={faPen} label={label} />
        <Text color="onSurfaceVariant" numberOfLines={2}>
          {note}
        </Text>
      </View>
      <Icon icon={faChevronRight} size={13} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  dwell: { alignItems: 'flex-start', minWidth: 56, paddingTop: 1 },
  note: { flexGrow: 1, flexShrink: 1, flexBasis: '70%' },
  draftRow: { alignItems: 'center' },
  draft: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
