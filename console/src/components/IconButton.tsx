import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { ActionIcon } from '@mantine/core';
import type { ReactElement } from 'react';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onClick: () => void;
}

export function IconButton({
  icon,
  label,
  onClick,
}: IconButtonProps): ReactElement {
  return (
    <ActionIcon
      variant="default"
      size="input-md"
      aria-label={label}
      title={label}
      onClick={onClick}
    >
      <FontAwesomeIcon icon={icon} size="sm" />
    </ActionIcon>
  );
}
