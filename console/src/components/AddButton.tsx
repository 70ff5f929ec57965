import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';

interface AddButtonProps {
  label: string;
  onClick: () => void;
}

export function AddButton({ label, onClick }: AddButtonProps): ReactElement {
  return (
    <Button leftSection={<FontAwesomeIcon icon={faPlus} />} onClick={onClick}>
      {label}
    </Button>
  );
}
