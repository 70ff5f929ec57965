import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirm requires a ConfirmProvider');
});

/** Returns a function that shows a dialog and resolves with the answer. */
export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          isOpen
          title={request.title}
          message={request.message}
          onClose={() => closeDialog(false)}
        >
          <Button
            label={request.confirmLabel}
            tone={request.isDestructive ? 'error' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="tonal"
            tone="neutral"
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
