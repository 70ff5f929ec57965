import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlinkedFrame } from '../../../components/common/UnlinkedFrame';
import {
  ServicesContext,
  useServices,
} from '../../../services/ServicesContext';
import { createTourJobs } from '../createTourJobs';
import { createTourServices } from '../createTourServices';

interface TourScreenProps {
  onOpenLink: () => void;
  /** The screens of a linked phone, which then read the sample jobs. */
  children: ReactNode;
}

export function TourScreen({
  onOpenLink,
  children,
}: TourScreenProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [tourServices] = useState(() =>
    createTourServices(services, createTourJobs(t, new Date())),
  );
  return (
    <ServicesContext value={tourServices}>
      <QueryClientProvider client={tourServices.queryClient}>
        <UnlinkedFrame
          title={t('onboarding.tour.title')}
          message={t('onboarding.tour.message')}
          action={{ label: t('onboarding.enterCode'), onPress: onOpenLink }}
        >
          {children}
        </UnlinkedFrame>
      </QueryClientProvider>
    </ServicesContext>
  );
}
