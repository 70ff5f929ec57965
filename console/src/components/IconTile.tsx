import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Tone } from '../../../src/theme/tokens';

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 36,
}: IconTileProps): ReactElement {
  return (
    <ThemeIcon
      variant="light"
      color={tone}
      size={size}
      radius={size * 0.3}
      fz={size * 0.42}
    >
      <FontAwesomeIcon icon={icon} />
    </ThemeIcon>
  );
}
