import { Avatar } from '@mantine/core';
import type { ReactElement } from 'react';

interface RouteAvatarProps {
  name: string;
  color: string;
}

/** A member's initials in the colour of the member's route. */
export function RouteAvatar({ name, color }: RouteAvatarProps): ReactElement {
  return (
    <Avatar aria-hidden name={name} size={36} variant="filled" color={color} />
  );
}
