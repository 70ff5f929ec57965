import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../../theme/tokens';

export const SNAP_INDEX = { collapsed: 0, resting: 1, expanded: 2 };
export const SHEET_HANDLE_HEIGHT = 20;

/** Two rows and part of a third, which shows that the list continues. */
const RESTING_LIST_HEIGHT = 138;
const INITIAL_SUMMARY_HEIGHT = 140;
/** These limits keep part of the map visible with large text. */
const MAX_COLLAPSED_FRACTION = 0.5;
const MAX_RESTING_FRACTION = 0.72;
const MIN_RESTING_MAP_HEIGHT = 360;
/** Stays free above the expanded sheet, so that Undo never covers the next stop. */
const TOAST_AREA_HEIGHT = 72;

export interface SheetLayout {
  snapPoints: number[];
  /** The height of the sheet, ignoring the snap point that hides the map. */
  mapInset: number;
  bottomInset: number;
  snapIndex: number;
  /** True while the screen has no height, because another screen covers it. */
  isHidden: boolean;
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
  const [isHidden, setIsHidden] = useState(false);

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
  const expanded =
    containerHeight - insets.top - sizes.appBar - TOAST_AREA_HEIGHT;
  // The library requires distinct snap points.
  const resting = Math.min(
    minHeight + Math.max(1, listHeight),
    containerHeight * MAX_RESTING_FRACTION,
    expanded - 1,
  );

  return {
    snapPoints: useMemo(
      () => [collapsed, resting, expanded],
      [collapsed, resting, expanded],
    ),
    mapInset: snapIndex === SNAP_INDEX.collapsed ? collapsed : resting,
    bottomInset,
    snapIndex,
    isHidden,
    setSnapIndex,
    measureContainer(event) {
      setIsHidden(event.nativeEvent.layout.height === 0);
      updateHeight(event, setContainerHeight);
    },
    measureSummary: event => updateHeight(event, setSummaryHeight),
  };
}

/** Ignores the zero height of a hidden screen. */
function updateHeight(
  { nativeEvent: { layout } }: LayoutChangeEvent,
  setHeight: (height: number) => void,
): void {
  if (layout.height > 0) {
    setHeight(Math.round(layout.height));
  }
}
