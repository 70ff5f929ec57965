import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppBar,
  BottomBar,
  Button,
  EmptyState,
  Screen,
  ScreenContent,
} from '../../../components/ui';
import type { ConflictChoice, JobConflict } from '../../../domain/sync/types';
import { DifferenceList } from '../components/DifferenceList';
import { COPIES } from '../copies';

interface ConflictScreenViewProps {
  /** Null when the conflict no longer exists. */
  conflict: JobConflict | null;
  canEdit: boolean;
  /** The choice that is being saved. */
  pendingChoice: ConflictChoice | null;
  onKeepCopy: (choice: ConflictChoice) => void;
  onBack: () => void;
}

export function ConflictScreenView({
  conflict,
  canEdit,
  pendingChoice,
  onKeepCopy,
  onBack,
}: ConflictScreenViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar
        title={t('conflict.title')}
        subtitle={conflict?.phoneJob.name}
        onBack={onBack}
      />
      {conflict ? (
        <>
          <DifferenceList conflict={conflict} />
          <BottomBar>
            {COPIES.map(({ choice, icon, tone }) => (
              <Button
                key={choice}
                icon={icon}
                tone={tone}
                label={t(`conflict.keep.${choice}`)}
                disabled={!canEdit || pendingChoice !== null}
                isLoading={pendingChoice === choice}
                onPress={() => onKeepCopy(choice)}
              />
            ))}
          </BottomBar>
        </>
      ) : (
        <ScreenContent>
          <EmptyState
            tone="success"
            icon={faCheck}
            title={t('conflict.resolvedTitle')}
            message={t('conflict.resolvedMessage')}
          >
            <Button label={t('common.close')} onPress={onBack} />
          </EmptyState>
        </ScreenContent>
      )}
    </Screen>
  );
}
