import { Avatar, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Tone } from '../../../src/theme/tokens';
import { ItemLabel } from './ItemLabel';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning', 'shared'];

interface MemberLabelProps {
  name: string;
  caption?: string | null;
}

export function MemberLabel({ name, caption }: MemberLabelProps): ReactElement {
  return (
    <ItemLabel
      leading={<MemberAvatar name={name} />}
      title={name}
      caption={
        caption && (
          <Text inherit lineClamp={1} title={caption}>
            {caption}
          </Text>
        )
      }
    />
  );
}

export function MemberAvatar({ name }: { name: string }): ReactElement {
  return (
    <Avatar
      aria-hidden
      name={name}
      size={36}
      color="initials"
      allowedInitialsColors={AVATAR_TONES}
    />
  );
}
