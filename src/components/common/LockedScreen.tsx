import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBarFrame, Button, EmptyState, Screen, ScreenContent } from '../ui';

interface LockedScreenProps {
  title: string;
  message: string;
  onBack: () => void;
}

/** Replaces a screen that the contract or the scope no longer allows. */
export function LockedScreen({
  title,
  message,
  onBack,
}: LockedScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBarFrame onBack={onBack} />
      <ScreenContent>
        <EmptyState icon={faLock} title={title} message={message}>
          <Button label={t('common.close')} onPress={onBack} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
