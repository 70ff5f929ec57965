import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard, RadioRow, Text } from '../../../components/ui';
import { type FormActions, FormScreen } from '../components/FormScreen';

export interface Recipient {
  id: string;
  name: string;
}

interface ShareJobScreenViewProps {
  jobName: string;
  colleagues: Recipient[];
  recipient: Recipient | null;
  isSending: boolean;
  actions: FormActions & { setRecipient: (recipient: Recipient) => void };
}

export function ShareJobScreenView({
  jobName,
  colleagues,
  recipient,
  isSending,
  actions,
}: ShareJobScreenViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('jobActions.share.title')}
      subtitle={jobName}
      submitLabel={t('jobActions.share.send')}
      canSubmit={recipient !== null}
      isSubmitting={isSending}
      actions={actions}
    >
      {colleagues.length === 0 ? (
        <EmptyState
          tone="shared"
          icon={faUserGroup}
          title={t('jobActions.share.emptyTitle')}
          message={t('jobActions.share.emptyMessage')}
        />
      ) : (
        <>
          <Text color="onSurfaceVariant">
            {t('jobActions.share.explanation')}
          </Text>
          <ListCard>
            {colleagues.map(colleague => (
              <RadioRow
                key={colleague.id}
                title={colleague.name}
                isSelected={colleague.id === recipient?.id}
                onPress={() => actions.setRecipient(colleague)}
              />
            ))}
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}
