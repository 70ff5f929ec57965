import type { ReactElement, ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../../theme/ThemeContext';

const BLOCK_WIDTH = 56;
const BLOCK_HEIGHT = 48;
const GRID_SIZE = 16;
const DISTRICT_WIDTH = BLOCK_WIDTH * GRID_SIZE;
const DISTRICT_HEIGHT = BLOCK_HEIGHT * GRID_SIZE;

/** The buildings of one block, relative to its top left corner. */
const BLOCK_PATHS = [
  'm6 6h44v12h-30v24h-14zm18 16h26v20h-26z',
  'm6 6h19v17h-19zm23 0h21v36h-12v-22h-9zm-23 21h28v15h-28z',
  'm6 6h44v36h-44zm11 11v14h22v-14z',
  'm6 6h12v36h-12zm16 0h28v14h-28zm0 18h12v18h-12zm16 0h12v18h-12z',
  'm6 6h26v11h-14v14h14v11h-26zm30 0h14v20h-14zm0 24h14v12h-14z',
];

const GRID_INDICES = Array.from({ length: GRID_SIZE }, (_, index) => index);

const BUILDINGS_PATH = GRID_INDICES.flatMap(row =>
  GRID_INDICES.map(column => {
    const blockPath = BLOCK_PATHS[(column + 2 * row) % BLOCK_PATHS.length];
    return `M${column * BLOCK_WIDTH} ${row * BLOCK_HEIGHT}${blockPath}`;
  }),
).join('');

const STREETS_PATH = GRID_INDICES.map(
  index =>
    `M${index * BLOCK_WIDTH} 0v${DISTRICT_HEIGHT}M0 ${index * BLOCK_HEIGHT}h${DISTRICT_WIDTH}`,
).join('');

function District({ transform }: { transform: string }): ReactElement {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect
        width={DISTRICT_WIDTH}
        height={DISTRICT_HEIGHT}
        fill={colors.mapLand}
      />
      <Path d={BUILDINGS_PATH} fill={colors.mapBuilding} />
      <Path d={STREETS_PATH} stroke={colors.mapRoad} strokeWidth={5} />
    </G>
  );
}

/** An invented city, with streets at multiples of the block's width and height. */
export function StreetMap({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <G transform="rotate(-4 171 200)">
      <District transform="translate(-280 -144)" />
      <Path
        d="M59-93h162V-3h-56v48H59zM115 195h106v42H115zM227 99h50v42h-50zM-109 51h106v42h-106z"
        fill={colors.mapPark}
      />
      <District transform="translate(0 150) rotate(52) translate(-392 0)" />
      <Path
        d="M300-150c-30 90-14 150 22 178s120 10 300 40V-150zM620 214c-150 20-262-4-300 40s-4 78-56 112-40 110-20 200h376z"
        fill={colors.mapWater}
        stroke={colors.mapRoad}
        strokeWidth={7}
      />
      <Path
        d="M-234-150 320 560M-5 144H620M280-20V344M168-150V365"
        fill="none"
        stroke={colors.mapRoad}
        strokeWidth={11}
      />
      {children}
    </G>
  );
}
