import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useSaveErrorToast } from './useSaveErrorToast';

const UNLINK_MUTATION_KEY = ['unlinkDevice'];

export function useUnlinkDevice(): () => void {
  const { account } = useServices();
  const showSaveError = useSaveErrorToast();
  const { mutate } = useMutation({
    mutationKey: UNLINK_MUTATION_KEY,
    mutationFn: () => account.unlinkDevice(),
    onError: showSaveError,
  });
  return mutate;
}

/** True between the end of the session and the end of the wipe. */
export function useIsUnlinking(): boolean {
  return useIsMutating({ mutationKey: UNLINK_MUTATION_KEY }) > 0;
}
