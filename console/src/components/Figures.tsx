import { Paper, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Tone } from '../../../src/theme/tokens';
import classes from './Figures.module.css';

interface Figure {
  label: string;
  value: string | number;
  /** Colours a value other than zero. */
  tone?: Tone;
}

export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Paper component="dl" className={classes.figures}>
      {figures.map(({ label, value, tone }) => (
        <div key={label} className={classes.figure}>
          <Text component="dt" size="sm" c="dimmed">
            {label}
          </Text>
          <Text
            component="dd"
            size="xl"
            fw={700}
            lh="xs"
            c={value ? tone : undefined}
          >
            {value.toLocaleString('en')}
          </Text>
        </div>
      ))}
    </Paper>
  );
}
