import { Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface ItemLabelProps {
  leading: ReactNode;
  title: ReactNode;
  caption?: ReactNode;
}

/** A title and caption beside an avatar or icon tile. */
export function ItemLabel({
  leading,
  title,
  caption,
}: ItemLabelProps): ReactElement {
  return (
    <Group wrap="nowrap">
      {leading}
      <div style={{ overflowWrap: 'anywhere' }}>
        <Text fw={600} lh="xs">
          {title}
        </Text>
        {caption && (
          <Text component="div" size="sm" c="dimmed">
            {caption}
          </Text>
        )}
      </div>
    </Group>
  );
}
