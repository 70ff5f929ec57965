import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { ActionIcon, Paper, Text, useComputedColorScheme } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type MapCommand,
  type MapRoute,
  parseMapEvent,
} from '../../../../src/domain/map/protocol';
import classes from './MapLayout.module.css';

const MAP_PAGE_URL = `${import.meta.env.BASE_URL}map/index.html`;
const FIT_MESSAGE = JSON.stringify({ type: 'fitRoutes' } satisfies MapCommand);

export interface RouteMapProps {
  routes: MapRoute[];
  onPinPress: (routeId: string, stopId: string) => void;
}

function postToFrame(frame: HTMLIFrameElement | null, message: string): void {
  frame?.contentWindow?.postMessage(message, location.origin);
}

export function RouteMap({ routes, onPinPress }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useComputedColorScheme();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const sceneMessage = JSON.stringify({
    type: 'setScene',
    scene: {
      mode: 'interactive',
      scheme,
      insets: { top: 0, bottom: 0 },
      initialCenter: null,
      labels: t('map.labels', { returnObjects: true }),
      routes,
    },
  } satisfies MapCommand);

  useEffect(() => postToFrame(frameRef.current, sceneMessage), [sceneMessage]);

  useWindowEvent('message', ({ source, data }) => {
    const isFromMap = source === frameRef.current?.contentWindow;
    const event = isFromMap ? parseMapEvent(data) : null;
    if (event?.type === 'ready') {
      postToFrame(frameRef.current, sceneMessage);
    } else if (event?.type === 'failed') {
      setHasFailed(true);
    } else if (event?.type === 'pinPress') {
      onPinPress(event.routeId, event.pinId);
    }
  });

  if (hasFailed) {
    return (
      <Paper className={classes.map}>
        <Text c="dimmed">{t('board.map.unavailable')}</Text>
      </Paper>
    );
  }
  return (
    <Paper className={classes.map}>
      <iframe ref={frameRef} src={MAP_PAGE_URL} title={t('map.routeMap')} />
      <ActionIcon
        variant="default"
        size={44}
        radius="50%"
        className={classes.fitButton}
        aria-label={t('board.map.fit')}
        onClick={() => postToFrame(frameRef.current, FIT_MESSAGE)}
      >
        <FontAwesomeIcon icon={faExpand} />
      </ActionIcon>
    </Paper>
  );
}
