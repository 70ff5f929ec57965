import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { useEffect } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildJob } from '../../../../testing/builders';
import { noop } from '../../../../testing/noop';
import { ApiError } from '../../../api/client';
import { describeLinkError } from '../describeLinkError';
import { useLinkDevice } from '../hooks/useLinkDevice';
import type { LinkFormValues } from '../linkForm';
import { LinkScreenView, type LinkScreenViewProps } from './LinkScreen.view';

const VALUES = { code: 'ABCD2345', deviceName: 'Van 4 phone' };
const SAVED_ACCOUNT = {
  companyName: 'Nordic Facilities',
  memberName: 'Mika Virtanen',
};
const ACTIONS = {
  submitForm: noop,
  clearLinkError: noop,
  openGuide: noop,
  openTour: noop,
  openSavedJobs: noop,
};

interface LinkStoryProps extends Partial<LinkScreenViewProps> {
  values?: LinkFormValues;
  errors?: FieldErrors<LinkFormValues>;
  errorCode?: string;
}

function LinkStory({
  values = VALUES,
  errors,
  errorCode,
  ...viewProps
}: LinkStoryProps) {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: values, errors });
  return (
    <LinkScreenView
      control={control}
      savedAccount={null}
      linkError={errorCode && describeLinkError(t, new ApiError(errorCode, ''))}
      isLinking={false}
      actions={ACTIONS}
      {...viewProps}
    />
  );
}

function OtherMemberStory() {
  const { mutate: linkDevice } = useLinkDevice();
  useEffect(() => linkDevice(VALUES), [linkDevice]);
  return <LinkStory savedAccount={SAVED_ACCOUNT} />;
}

const meta = { title: 'Link', component: LinkStory } satisfies Meta<
  typeof LinkStory
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { values: { ...VALUES, code: '' } } };
export const Linking: Story = { args: { isLinking: true } };
export const Incomplete: Story = {
  args: {
    values: { code: 'ABCD2', deviceName: '' },
    errors: { code: { type: 'too_small' }, deviceName: { type: 'too_small' } },
  },
};
export const InvalidCode: Story = { args: { errorCode: 'invalid_code' } };
export const ExpiredCode: Story = { args: { errorCode: 'expired_code' } };
export const ContractInactive: Story = {
  args: { errorCode: 'contract_inactive' },
};
export const SeatLimit: Story = { args: { errorCode: 'seat_limit' } };
export const RateLimited: Story = { args: { errorCode: 'rate_limited' } };
export const Unreachable: Story = { args: { errorCode: 'unreachable' } };
export const SessionEnded: Story = {
  args: { ...Empty.args, savedAccount: SAVED_ACCOUNT },
};

export const OtherMember: Story = {
  render: () => <OtherMemberStory />,
  parameters: {
    services: {
      session: null,
      jobs: [buildJob()],
      apiHandlers: { 'POST /link': () => ({ memberId: 'member-2' }) },
    },
  },
};
