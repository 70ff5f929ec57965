import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, useAnnouncement } from '../ui';

interface ErrorStateProps {
  /** The title and message default to those of a failed database read. */
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState(props: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const {
    title = t('common.errors.loadTitle'),
    message = t('common.errors.loadMessage'),
    onRetry,
  } = props;
  useAnnouncement(title);
  return (
    <EmptyState
      tone="error"
      icon={faTriangleExclamation}
      title={title}
      message={message}
    >
      <Button
        icon={faRotateRight}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
