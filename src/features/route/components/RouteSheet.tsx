import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CellRendererProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { SheetHandle, Touchable, useBackButton } from '../../../components/ui';
import { rowTransition } from '../../../theme/animations';
import { createThemedStyles } from '../../../theme/ThemeContext';
import {
  floatingShadow,
  radii,
  sizes,
  spacing,
  transitionDurationMs,
} from '../../../theme/tokens';
import {
  SHEET_HANDLE_HEIGHT,
  type SheetLayout,
  SNAP_INDEX,
} from '../hooks/useSheetLayout';
import {
  buildTimelineItems,
  getTimelineItemKey,
  type TimelineItem,
} from '../timelineItems';
import type { RouteProps } from '../types';
import { TimelineRow } from './TimelineRow';

const ANIMATION_CONFIG = { duration: transitionDurationMs };

interface RouteSheetProps extends RouteProps {
  layout: SheetLayout;
  header: ReactElement;
  footer: ReactElement | null;
}

/** A tap, also from a screen reader, is an alternative to dragging. */
function ToggleHandle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const { resting, expanded } = SNAP_INDEX;
  return (
    <Touchable
      aria-label={t('route.toggleList')}
      onPress={() =>
        snapToIndex(
          Math.round(animatedIndex.get()) === resting ? expanded : resting,
        )
      }
      style={styles.handle}
    >
      <SheetHandle />
    </Touchable>
  );
}

function AnimatedCell({
  style,
  onLayout,
  children,
}: CellRendererProps<TimelineItem>): ReactElement {
  return (
    <Animated.View layout={rowTransition} style={style} onLayout={onLayout}>
      {children}
    </Animated.View>
  );
}

/** The draggable sheet with the virtualized timeline. */
export function RouteSheet({
  state,
  actions,
  layout,
  header,
  footer,
}: RouteSheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const [initialSnapIndex] = useState(layout.snapIndex);
  const items = useMemo(
    () => buildTimelineItems(state.job, state.phase),
    [state.job, state.phase],
  );

  const isExpanded = layout.snapIndex === SNAP_INDEX.expanded;
  useBackButton(isExpanded && state.isScreenActive, () =>
    sheetRef.current?.snapToIndex(SNAP_INDEX.resting),
  );

  function handleSnap(snapIndex: number): void {
    layout.setSnapIndex(snapIndex);
    if (snapIndex !== SNAP_INDEX.expanded) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      index={initialSnapIndex}
      snapPoints={layout.snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={null}
      handleComponent={ToggleHandle}
      style={styles.sheet}
      onChange={state.isScreenActive ? handleSnap : undefined}
    >
      <BottomSheetFlatList<TimelineItem>
        ref={listRef}
        data={items}
        keyExtractor={getTimelineItemKey}
        renderItem={({ item }) => (
          <TimelineRow item={item} state={state} actions={actions} />
        )}
        CellRendererComponent={AnimatedCell}
        windowSize={3}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: layout.bottomInset },
        ]}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  handle: {
    alignSelf: 'center',
    marginBottom: SHEET_HANDLE_HEIGHT - sizes.touchTarget,
  },
  content: { paddingHorizontal: spacing.lg },
}));
