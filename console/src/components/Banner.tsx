import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Alert, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../../src/theme/tokens';
import { useDescribeError } from '../hooks/useDescribeError';

interface BannerProps {
  tone: Tone;
  icon?: IconDefinition;
  children: ReactNode;
}

export function Banner({
  tone,
  icon = faCircleExclamation,
  children,
}: BannerProps): ReactElement {
  return (
    <Alert color={tone} icon={<FontAwesomeIcon icon={icon} />} px="lg">
      <Text c={tone} fw={500} lh="xs">
        {children}
      </Text>
    </Alert>
  );
}

/** Shows the error of a request, and nothing while `error` is null. */
export function ErrorBanner({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  const describeError = useDescribeError();
  return error && <Banner tone="error">{describeError(error)}</Banner>;
}
