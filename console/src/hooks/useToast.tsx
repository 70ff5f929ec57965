import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faExclamation } from '@fortawesome/free-solid-svg-icons/faExclamation';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { notifications } from '@mantine/notifications';
import { useDescribeError } from './useDescribeError';

const ICONS = { success: faCheck, error: faExclamation };

interface Toast {
  showSuccess: (message: string) => void;
  showError: (error: Error) => void;
}

function showToast(tone: keyof typeof ICONS, message: string): void {
  notifications.show({
    message,
    color: tone,
    icon: (
      <FontAwesomeIcon
        icon={ICONS[tone]}
        size="sm"
        color="var(--color-onPrimary)"
      />
    ),
    withCloseButton: false,
  });
}

export function useToast(): Toast {
  const describeError = useDescribeError();
  return {
    showSuccess: message => showToast('success', message),
    showError: error => showToast('error', describeError(error)),
  };
}
