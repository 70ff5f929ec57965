import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessBanner } from '../../../components/common/AccessBanner';
import { DwellField } from '../../../components/common/DwellField';
import {
  AppBar,
  Banner,
  BottomBar,
  Button,
  ButtonRow,
  IconButton,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import { MAX_ENTRIES_PER_STOP } from '../../../domain/job/limits';
import type { Stop, StopEntry } from '../../../domain/job/types';
import { NoteField } from '../components/NoteField';
import { type EntryDraft, findEntry, parseDraft } from '../entryDrafts';
import { styles } from './EntryEditorScreen.styles';

interface EntryEditorScreenViewProps {
  stop: Stop;
  draft: EntryDraft;
  canEdit: boolean;
  isEdited: boolean;
  isDraftStored: boolean;
  actions: {
    changeDraft: (draft: EntryDraft) => void;
    saveDraft: () => void;
    discardDraft: () => void;
    deleteEntry: (entry: StopEntry) => void;
    goBack: () => void;
  };
}

export function EntryEditorScreenView({
  stop,
  draft,
  canEdit,
  isEdited,
  isDraftStored,
  actions,
}: EntryEditorScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const entry = findEntry(stop, draft.entryId);
  const exceedsLimit = !entry && stop.entries.length >= MAX_ENTRIES_PER_STOP;
  return (
    <Screen>
      <AppBar
        title={t(`stop.editor.${entry ? 'editTitle' : 'newTitle'}`)}
        subtitle={stop.place.label}
        onBack={actions.goBack}
        actions={
          entry &&
          canEdit && (
            <IconButton
              icon={faTrash}
              color="error"
              label={t('stop.editor.delete')}
              onPress={() => actions.deleteEntry(entry)}
            />
          )
        }
      />
      <ScreenContent contentContainerStyle={styles.fields}>
        {!canEdit && <AccessBanner />}
        {exceedsLimit && (
          <Banner
            tone="warning"
            icon={faLayerGroup}
            title={t('stop.entries.limitReached', {
              max: MAX_ENTRIES_PER_STOP,
            })}
            message={t('stop.editor.limitMessage')}
          />
        )}
        {!isDraftStored && (
          <Banner
            tone="error"
            icon={faTriangleExclamation}
            title={t('stop.draft.notStoredTitle')}
            message={t('stop.draft.notStoredMessage')}
          />
        )}
        <NoteField
          note={draft.note}
          onChange={note => actions.changeDraft({ ...draft, note })}
        />
        <DwellField
          label={t('stop.editor.dwell')}
          hint={t('stop.editor.dwellHint')}
          value={draft.dwellText}
          onChange={dwellText => actions.changeDraft({ ...draft, dwellText })}
        />
      </ScreenContent>
      <BottomBar>
        <ButtonRow>
          {isEdited && (
            <Button
              variant="tonal"
              tone="neutral"
              label={t('stop.draft.discard')}
              onPress={actions.discardDraft}
            />
          )}
          <Button
            label={t('common.save')}
            disabled={!canEdit || exceedsLimit || !parseDraft(draft)}
            onPress={actions.saveDraft}
          />
        </ButtonRow>
      </BottomBar>
    </Screen>
  );
}
