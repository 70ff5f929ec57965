import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computePermissions } from '../../domain/company/permissions';
import { useAppStore } from '../../services/ServicesContext';
import { Banner } from '../ui';
import { useIsTour } from './useIsTour';

/** Says why the app is read-only, or that the contract is in its grace period. */
export function AccessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const readOnlyReason = useAppStore(
    ({ session, company }) =>
      computePermissions(session, company).readOnlyReason,
  );
  const contractState = useAppStore(state => state.company?.contractState);
  const isTour = useIsTour();

  // The tour's own bar says that it is read-only.
  if (isTour) {
    return null;
  }
  if (readOnlyReason) {
    return (
      <Banner
        tone={readOnlyReason === 'unlinked' ? 'primary' : 'error'}
        icon={faLock}
        title={t(`access.readOnly.${readOnlyReason}.title`)}
        message={t(`access.readOnly.${readOnlyReason}.message`)}
      />
    );
  }
  return contractState === 'grace' ? (
    <Banner
      tone="warning"
      icon={faHourglassHalf}
      title={t('access.grace.title')}
      message={t('access.grace.message')}
    />
  ) : null;
}
