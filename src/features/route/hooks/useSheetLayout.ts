import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../theme/tokens';

export const SNAP_INDEX = { collapsed: 0, resting: 1, expanded: 2 };
export const SHEET_HANDLE_HEIGHT = 20;

/** Two rows and part of a third, which shows that the list continues. */
const RESTING_LIST_HEIGHT = 138;
const INITIAL_SUMMARY_HEIGHT = 140;
/** These limits keep part of the map visible with large text. */
const MAX_COLLAPSED_FRACTION = 0.5;
const MAX_RESTING_FRACTION = 0.62;
const MIN_RESTING_MAP_HEIGHT = 360;

export interface SheetLayout {
  snapPoints: number[];
  /** The height of the sheet, ignoring the snap point that hides the map. */
  mapInset: number;
  bottomInset: number;
  isExpanded: boolean;
  setSnapIndex: (snapIndex: number) => void;
  measureContainer: (event: LayoutChangeEvent) => void;
  measureSummary: (event: LayoutChangeEvent) => void;
}

/** Derives the sheet's snap points from the measured height of its summary. */
export function useSheetLayout(content: {
  hasRows: boolean;
  hasBottomBar: boolean;
}): SheetLayout {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  const [summaryHeight, setSummaryHeight] = useState(INITIAL_SUMMARY_HEIGHT);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEX.resting);

  const bottomInset = content.hasBottomBar ? 0 : insets.bottom;
  const minHeight = SHEET_HANDLE_HEIGHT + summaryHeight + bottomInset;
  const spareHeight = containerHeight - MIN_RESTING_MAP_HEIGHT - minHeight;
  const listHeight = content.hasRows
    ? Math.min(RESTING_LIST_HEIGHT, spareHeight)
    : 0;
  const collapsed = Math.min(
    minHeight,
    containerHeight * MAX_COLLAPSED_FRACTION,
  );
  // The library requires distinct snap points.
  const resting = Math.min(
    minHeight + Math.max(1, listHeight),
    containerHeight * MAX_RESTING_FRACTION,
  );
  const expanded = containerHeight - insets.top - sizes.appBar - spacing.sm;

  return {
    snapPoints: useMemo(
      () => [collapsed, resting, expanded],
      [collapsed, resting, expanded],
    ),
    mapInset: snapIndex === SNAP_INDEX.collapsed ? collapsed : resting,
    bottomInset,
    isExpanded: snapIndex === SNAP_INDEX.expanded,
    setSnapIndex,
    measureContainer: createHeightListener(setContainerHeight),
    measureSummary: createHeightListener(setSummaryHeight),
  };
}

/** Ignores the zero height that a screen reports while another one covers it. */
function createHeightListener(setHeight: (height: number) => void) {
  return ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > 0) {
      setHeight(Math.round(layout.height));
    }
  };
}
