import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppBarFrame,
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenContent,
  showToast,
  Text,
} from '../../../components/ui';
import { usePlatform } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';
import type { EntryDraft } from '../entryDrafts';

interface MissingStopProps {
  drafts: EntryDraft[];
  onBack: () => void;
}

/** Replaces the screens of a removed stop. Its unsaved notes can be copied. */
export function MissingStop({
  drafts,
  onBack,
}: MissingStopProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();

  function copyNote(note: string): void {
    clipboard.copyText(note);
    showToast({ message: t('stop.missing.noteCopied') });
  }

  return (
    <Screen>
      <AppBarFrame onBack={onBack} />
      <ScreenContent>
        <EmptyState
          icon={faLocationDot}
          title={t('stop.missing.title')}
          message={t('stop.missing.message')}
        >
          <Button label={t('common.close')} onPress={onBack} />
        </EmptyState>
        {drafts
          .filter(({ note }) => note !== '')
          .map(({ entryId, note }) => (
            <Card key={entryId} style={styles.draft}>
              <Text variant="captionStrong" color="warning">
                {t('stop.draft.label')}
              </Text>
              <Text selectable>{note}</Text>
              <Button
                variant="tonal"
                icon={faCopy}
                label={t('stop.missing.copyNote')}
                onPress={() => copyNote(note)}
              />
            </Card>
          ))}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ draft: { gap: spacing.sm } });
