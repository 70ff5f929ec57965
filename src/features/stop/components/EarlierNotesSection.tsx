import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../components/common/joinDetails';
import {
  Button,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import type { EarlierNote } from '../../../db/placeQueries';
import { useFormatter } from '../../../i18n/FormatterContext';

const COLLAPSED_NOTE_COUNT = 3;

export function EarlierNotesSection({
  notes,
}: {
  notes: EarlierNote[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes = isExpanded
    ? notes
    : notes.slice(0, COLLAPSED_NOTE_COUNT);
  return (
    <View>
      <SectionHeader title={t('stop.earlierNotes.title')} />
      <ListCard>
        {visibleNotes.map(({ id, date, jobName, note }) => (
          <ListRow
            key={id}
            overline={joinDetails([formatDate(date), jobName])}
            title={note}
            isTitleStrong={false}
          />
        ))}
        {visibleNotes.length < notes.length && (
          <Button
            variant="text"
            size="compact"
            label={t('stop.earlierNotes.showAll', { total: notes.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </View>
  );
}
