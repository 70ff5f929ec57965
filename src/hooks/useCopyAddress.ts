import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import type { Place } from '../domain/geo/types';
import { usePlatform } from '../services/ServicesContext';

/** The returned function copies the coordinates when `address` is empty. */
export function useCopyAddress(): (place: Place) => void {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  return ({ address, lat, lng }) => {
    clipboard.copyText(address || `${lat}, ${lng}`);
    showToast({ message: t('navigationApps.addressCopied') });
  };
}
