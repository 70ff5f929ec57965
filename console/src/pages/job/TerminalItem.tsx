import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Place } from '../../../../src/domain/geo/types';
import { ItemLabel } from '../../components/ItemLabel';
import classes from './Timeline.module.css';

interface TerminalItemProps {
  place: Place;
  caption: string;
}

/** The start or the end of a timeline. */
export function TerminalItem({
  place,
  caption,
}: TerminalItemProps): ReactElement {
  const marker = (
    <ThemeIcon size={26} radius="50%" fz="xs" color="var(--color-onSurface)">
      <FontAwesomeIcon icon={faFlag} />
    </ThemeIcon>
  );
  return (
    <li className={classes.item}>
      <ItemLabel leading={marker} title={place.label} caption={caption} />
    </li>
  );
}
