import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import {
  Button,
  Icon,
  RadioRow,
  Text,
  Touchable,
} from '../../../components/ui';
import { needsCorrection } from '../../../domain/import/preview/rowGroups';
import type { ClassifiedRow } from '../../../domain/import/preview/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { describeRow } from '../../../i18n/importMessages';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import type { RowActions } from '../types';

const ICON_SIZE = 20;
const ICONS_BY_STATUS = {
  ok: { icon: faCircleCheck, color: 'success' },
  added: { icon: faCircleCheck, color: 'success' },
  ambiguous: { icon: faCircleQuestion, color: 'warning' },
  invalid: { icon: faCircleExclamation, color: 'warning' },
  failed: { icon: faCircleExclamation, color: 'error' },
  pending: { icon: faClock, color: 'onSurfaceVariant' },
  skipped: { icon: faCircleMinus, color: 'onSurfaceVariant' },
  dropped: { icon: faCircleMinus, color: 'warning' },
} as const;

interface PreviewRowProps {
  item: ClassifiedRow;
  actions: RowActions;
}

function RowButton({ item, actions }: PreviewRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { rowNumber, outcome } = item.row;
  const renderButton = (
    label: string,
    action: 'openEditor' | 'skipRow' | 'restoreRow',
  ): ReactElement => (
    <Button
      variant="text"
      size="compact"
      label={label}
      aria-label={t(`stopImport.preview.${action}`, { rowNumber })}
      onPress={() => actions[action](rowNumber)}
    />
  );

  if (outcome === 'discarded') {
    return renderButton(t('common.undo'), 'restoreRow');
  }
  if (needsCorrection(item)) {
    return renderButton(t('common.edit'), 'openEditor');
  }
  return item.status === 'ok' && item.duplicate
    ? renderButton(t('stopImport.preview.skip'), 'skipRow')
    : null;
}

function CandidateList({
  item,
  actions,
}: PreviewRowProps): ReactElement | null {
  const styles = useStyles();
  if (!('lookup' in item) || item.lookup.status !== 'ambiguous') {
    return null;
  }
  return (
    <View role="radiogroup" style={styles.candidates}>
      {item.lookup.candidates.map(({ label, address }, index) => (
        <RadioRow
          key={index}
          title={address}
          subtitle={address.includes(label) ? undefined : label}
          isTitleStrong={false}
          isSelected={item.row.candidateIndex === index}
          onPress={() => actions.pickCandidate(item.row.rowNumber, index)}
          style={styles.candidate}
        />
      ))}
    </View>
  );
}

export function PreviewRowItem({
  item,
  actions,
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWindow, formatDuration } = useFormatter();
  const styles = useStyles();
  const { rowNumber, draft } = item.row;
  const rowLabel = t('stopImport.rowNumber', { rowNumber });
  const readyRow = item.status === 'ok' ? item : null;
  const dwellMin = readyRow?.stop.dwellMin ?? null;
  const duplicate = readyRow?.duplicate;
  const visitDetails = joinDetails([
    readyRow && formatWindow(readyRow.stop),
    dwellMin !== null && formatDuration(dwellMin * 60),
    readyRow?.stop.note,
  ]);
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          onPress={() => actions.openEditor(rowNumber)}
          style={styles.summary}
        >
          <Icon size={ICON_SIZE} {...ICONS_BY_STATUS[item.status]} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {draft.name || draft.address || rowLabel}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={8}>
              {joinDetails([rowLabel, describeRow(t, item)])}
            </Text>
            {visitDetails ? (
              <Text
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={2}
              >
                {visitDetails}
              </Text>
            ) : null}
            {duplicate && (
              <Text variant="captionStrong" color="warning">
                {t(`stopImport.duplicates.${duplicate.kind}`, {
                  number: duplicate.number,
                })}
              </Text>
            )}
          </View>
        </Touchable>
        <RowButton item={item} actions={actions} />
      </View>
      <CandidateList item={item} actions={actions} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
  candidates: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    marginLeft: ICON_SIZE + spacing.md,
  },
  candidate: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: colors.outlineVariant,
  },
}));
