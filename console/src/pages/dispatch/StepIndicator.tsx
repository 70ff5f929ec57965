import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Divider, Group, Text, ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const STEPS = ['upload', 'addresses', 'team', 'review'] as const;

export type Step = (typeof STEPS)[number] | 'sent';

export function StepIndicator({
  currentStep,
}: {
  currentStep: Step;
}): ReactElement {
  const { t } = useTranslation();
  const currentIndex =
    currentStep === 'sent' ? STEPS.length : STEPS.indexOf(currentStep);
  return (
    <Group component="ol" gap="sm" m={0} p={0}>
      {STEPS.map((step, index) => (
        <Group
          key={step}
          component="li"
          gap="sm"
          aria-current={index === currentIndex && 'step'}
        >
          {index > 0 && (
            <Divider aria-hidden w={20} color="var(--color-outline)" />
          )}
          <ThemeIcon
            variant={index <= currentIndex ? 'filled' : 'default'}
            color={index < currentIndex ? 'success' : 'primary'}
            size={26}
            radius="50%"
            fz="xs"
            fw={600}
          >
            {index < currentIndex ? (
              <FontAwesomeIcon icon={faCheck} />
            ) : (
              index + 1
            )}
          </ThemeIcon>
          <Text fw={600} c={index === currentIndex ? undefined : 'dimmed'}>
            {t(`dispatch.steps.${step}`)}
          </Text>
        </Group>
      ))}
    </Group>
  );
}
