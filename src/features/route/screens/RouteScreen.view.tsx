import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, Text } from '../../../components/ui';
import { RouteBottomBar } from '../components/RouteBottomBar';
import { RouteMap } from '../components/RouteMap';
import { RouteSheet } from '../components/RouteSheet';
import { RouteSummary } from '../components/RouteSummary';
import { RouteTopBar } from '../components/RouteTopBar';
import { useSheetLayout } from '../hooks/useSheetLayout';
import type { PositionTracker, RouteProps } from '../types';
import { styles } from './RouteScreen.styles';

interface RouteScreenViewProps extends RouteProps {
  positionTracker: PositionTracker;
  /** Shown between the summary and the timeline. */
  banners?: ReactNode;
}

export function RouteScreenView({
  positionTracker,
  banners,
  ...routeProps
}: RouteScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { state } = routeProps;
  const hasRows = state.job.stops.length > 0;
  const hasBottomBar = state.canEdit && state.phase !== 'driving';
  const layout = useSheetLayout({ hasRows, hasBottomBar });

  const header = (
    <>
      <View onLayout={layout.measureSummary} style={styles.summary}>
        <RouteSummary {...routeProps} />
      </View>
      <View style={styles.banners}>
        {hasRows && <Divider />}
        {banners}
      </View>
    </>
  );
  const footer = hasRows ? (
    <Text variant="caption" color="onSurfaceVariant" style={styles.travelNote}>
      {t(`route.travelNote.${state.schedule.travelSource}`)}
    </Text>
  ) : null;
  // Screen would resize the map whenever a screen above it opens the keyboard.
  return (
    <View style={styles.container}>
      <View onLayout={layout.measureContainer} style={styles.container}>
        <RouteMap
          {...routeProps}
          positionTracker={positionTracker}
          sheetHeight={layout.mapInset}
        />
        <RouteTopBar {...routeProps} />
        {/* In a container of zero height, the sheet would lose its snap index. */}
        {!layout.isHidden && (
          <RouteSheet
            {...routeProps}
            layout={layout}
            header={header}
            footer={footer}
          />
        )}
      </View>
      {hasBottomBar && <RouteBottomBar {...routeProps} />}
    </View>
  );
}
