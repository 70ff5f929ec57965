import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlinkedFrame } from '../../../components/common/UnlinkedFrame';

interface SavedJobsScreenProps {
  onOpenLink: () => void;
  /** The screens of a linked phone, which are read-only without a session. */
  children: ReactNode;
}

export function SavedJobsScreen({
  onOpenLink,
  children,
}: SavedJobsScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <UnlinkedFrame
      title={t('link.savedJobs.title')}
      message={t('link.savedJobs.message')}
      action={{ label: t('link.savedJobs.action'), onPress: onOpenLink }}
    >
      {children}
    </UnlinkedFrame>
  );
}
