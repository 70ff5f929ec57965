import { Box, Paper } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './MapLayout.module.css';
import { RouteMap, type RouteMapProps } from './RouteMap';

interface MapLayoutProps extends RouteMapProps {
  listLabel: string;
  listWidth: string;
  /** The pixels of the window's height that the rest of the page needs. */
  reservedHeight: number;
  children: ReactNode;
}

/** A scrolling list beside a map. */
export function MapLayout({
  listLabel,
  listWidth,
  reservedHeight,
  children,
  ...mapProps
}: MapLayoutProps): ReactElement {
  return (
    <Box
      className={classes.layout}
      style={{
        '--list-width': listWidth,
        '--reserved-height': `${reservedHeight}px`,
      }}
    >
      <Paper
        component="section"
        aria-label={listLabel}
        tabIndex={0}
        className={classes.list}
      >
        {children}
      </Paper>
      <RouteMap {...mapProps} />
    </Box>
  );
}
