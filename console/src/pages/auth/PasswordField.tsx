import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { PasswordInput } from '@mantine/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PasswordField(
  props: ComponentProps<typeof PasswordInput>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordInput
      maxLength={128}
      visibilityToggleIcon={VisibilityIcon}
      visibilityToggleButtonProps={{
        'aria-label': t('signIn.showPassword'),
        color: 'neutral',
        tabIndex: 0,
      }}
      {...props}
    />
  );
}

function VisibilityIcon({ reveal }: { reveal: boolean }): ReactElement {
  return <FontAwesomeIcon icon={reveal ? faEyeSlash : faEye} size="sm" />;
}
