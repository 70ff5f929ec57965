import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../src/api/client';
import type { Company } from '../../api/company';
import { Page } from '../../components/Page';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { AddressesStep } from './addresses/AddressesStep';
import { usePreview } from './addresses/usePreview';
import type { Plan } from './plan/types';
import { ReviewStep } from './review/ReviewStep';
import { SentSummary } from './SentSummary';
import { type Step, StepIndicator } from './StepIndicator';
import { TeamStep } from './team/TeamStep';
import { useSettingsForm } from './team/useSettingsForm';
import type { Upload } from './upload/readUpload';
import { UploadStep } from './upload/UploadStep';

type StepState =
  | { step: Exclude<Step, 'review' | 'sent'> }
  | { step: 'review'; plan: Plan }
  | { step: 'sent'; plan: Plan; receipt: Schemas['SendReceipt'] };

/** Holds the input of every step, so that going back loses none of it. */
export function DispatchSteps({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<StepState>({ step: 'upload' });
  const [upload, setUpload] = useState<Upload | null>(null);
  const preview = usePreview(upload);
  const settingsForm = useSettingsForm(company.id);

  function restartDispatch(): void {
    setUpload(null);
    setState({ step: 'upload' });
  }

  return (
    <Page
      title={t('dispatch.title')}
      description={t(`dispatch.descriptions.${state.step}`)}
      actions={<StepIndicator currentStep={state.step} />}
    >
      {upload && state.step !== 'sent' && <UnsavedChangesGuard />}
      {state.step === 'upload' && (
        <UploadStep
          upload={upload}
          hasCorrections={preview.store.getState().hasUserChanges}
          onChange={setUpload}
          onContinue={() => setState({ step: 'addresses' })}
        />
      )}
      {state.step === 'addresses' && (
        <AddressesStep
          preview={preview}
          onBack={() => setState({ step: 'upload' })}
          onContinue={() => setState({ step: 'team' })}
        />
      )}
      {state.step === 'team' && (
        <TeamStep
          {...settingsForm}
          preview={preview}
          onBack={() => setState({ step: 'addresses' })}
          onPlanned={plan => setState({ step: 'review', plan })}
        />
      )}
      {state.step === 'review' && (
        <ReviewStep
          initialPlan={state.plan}
          stopLimit={company.settings.maxStopsPerJob}
          onBack={() => setState({ step: 'team' })}
          onSent={(plan, receipt) => setState({ step: 'sent', plan, receipt })}
        />
      )}
      {state.step === 'sent' && (
        <SentSummary
          plan={state.plan}
          receipt={state.receipt}
          onRestart={restartDispatch}
        />
      )}
    </Page>
  );
}
