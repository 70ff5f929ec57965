import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetHandle, Touchable } from '../../../components/ui';
import { useBackButton } from '../../../hooks/useBackButton';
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
  const items = useMemo(
    () => buildTimelineItems(state.job, state.phase),
    [state.job, state.phase],
  );

  useBackButton(layout.isExpanded && state.isScreenActive, () =>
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
      index={SNAP_INDEX.resting}
      snapPoints={layout.snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={null}
      handleComponent={ToggleHandle}
      style={styles.sheet}
      onChange={handleSnap}
    >
      <BottomSheetFlatList<TimelineItem>
        ref={listRef}
        data={items}
        keyExtractor={getTimelineItemKey}
        renderItem={({ item }) => (
          <TimelineRow item={item} state={state} actions={actions} />
        )}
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
