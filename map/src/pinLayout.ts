import RBush, { type BBox } from 'rbush';

// Every length is in CSS pixels, and matches the sizes in pins.css.

export const DOT_SIZE = 26;
const CHIP_HEIGHT = 32;
/** The distance between a chip and its anchor, which the tail spans. */
const TAIL_LENGTH = 9;
/** The minimum distance from the tail to either end of its chip. */
const TAIL_INSET = 18;
const EDGE_MARGIN = 6;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface PinMetrics extends ScreenPoint {
  dotWidth: number;
  /** Null for a pin that has no chip. */
  chipWidth: number | null;
  /** Reserves the chip before the dots of the following pins. */
  isChipRequired: boolean;
}

export interface PinPlacement extends BBox {
  shape: 'dot' | 'chipAbove' | 'chipBelow';
}

interface LayoutOptions {
  /** Chips stay inside this area, and displaced dots do where there is space. */
  visibleArea: BBox;
  /** The centres of the start and end markers. */
  obstacles: ScreenPoint[];
  /** How far a dot may move from its anchor, in dot diameters. */
  maxDisplacement: number;
}

function createBox(center: ScreenPoint, width: number, height: number): BBox {
  const minX = Math.round(center.x - width / 2);
  const minY = Math.round(center.y - height / 2);
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

/** Returns the grid cells within `radius` of the origin, nearest first. */
function listGridOffsets(radius: number): ScreenPoint[] {
  const offsets: ScreenPoint[] = [];
  const extent = Math.floor(radius);
  for (let x = extent; x >= -extent; x--) {
    for (let y = extent; y >= -extent; y--) {
      offsets.push({ x, y });
    }
  }
  return offsets
    .filter(({ x, y }) => Math.hypot(x, y) <= radius)
    .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));
}

function createDot(pin: PinMetrics, gridOffset: ScreenPoint): PinPlacement {
  const center = {
    x: pin.x + gridOffset.x * (pin.dotWidth + 1),
    y: pin.y + gridOffset.y * (DOT_SIZE + 1),
  };
  return { shape: 'dot', ...createBox(center, pin.dotWidth, DOT_SIZE) };
}

function listChipCandidates({ x, y, chipWidth }: PinMetrics): PinPlacement[] {
  if (chipWidth === null) {
    return [];
  }
  const maxShiftX = chipWidth / 2 - TAIL_INSET;
  const shiftY = TAIL_LENGTH + CHIP_HEIGHT / 2;
  return (['chipAbove', 'chipBelow'] as const).flatMap(shape =>
    [0, maxShiftX, -maxShiftX].map(shiftX => {
      const centerY = shape === 'chipAbove' ? y - shiftY : y + shiftY;
      const center = { x: x + shiftX, y: centerY };
      return { shape, ...createBox(center, chipWidth, CHIP_HEIGHT) };
    }),
  );
}

function isInsideArea(box: BBox, area: BBox): boolean {
  return (
    box.minX >= area.minX + EDGE_MARGIN &&
    box.maxX <= area.maxX - EDGE_MARGIN &&
    box.minY >= area.minY &&
    box.maxY <= area.maxY
  );
}

/**
 * Returns a placement for each of `pins`, such that none overlap. Earlier pins
 * have priority. All dots are placed first, and a dot then becomes a chip where
 * there is space. A pin with no space for its dot gets null.
 */
export function layOutPins(
  pins: PinMetrics[],
  { visibleArea, obstacles, maxDisplacement }: LayoutOptions,
): (PinPlacement | null)[] {
  const gridOffsets = listGridOffsets(maxDisplacement);
  const occupiedBoxes = new RBush<BBox>().load(
    obstacles.map(center => createBox(center, DOT_SIZE, DOT_SIZE)),
  );

  function reserveDot(pin: PinMetrics, offsets: ScreenPoint[], area?: BBox) {
    const offset = offsets.find(candidate => {
      const box = createDot(pin, candidate);
      return (!area || isInsideArea(box, area)) && !occupiedBoxes.collides(box);
    });
    const dot = offset && createDot(pin, offset);
    if (dot) {
      occupiedBoxes.insert(dot);
    }
    return dot;
  }

  function displaceDot(pin: PinMetrics) {
    const anchoredBox = createBox(pin, pin.dotWidth, DOT_SIZE);
    const visibleDot = isInsideArea(anchoredBox, visibleArea)
      ? reserveDot(pin, gridOffsets, visibleArea)
      : undefined;
    return visibleDot ?? reserveDot(pin, gridOffsets);
  }

  /** `ownDot` stays reserved, so that no other chip covers the anchor. */
  function reserveChip(pin: PinMetrics, ownDot?: PinPlacement) {
    const chip = listChipCandidates(pin).find(
      candidate =>
        isInsideArea(candidate, visibleArea) &&
        occupiedBoxes.search(candidate).every(box => box === ownDot),
    );
    if (chip) {
      occupiedBoxes.insert(chip);
    }
    return chip;
  }

  const anchoredPlacements = pins.map(pin => {
    const dot = reserveDot(pin, [{ x: 0, y: 0 }]);
    return pin.isChipRequired ? (reserveChip(pin, dot) ?? dot) : dot;
  });
  const placements = pins.map(
    (pin, index) => anchoredPlacements[index] ?? displaceDot(pin),
  );
  return placements.map((placement, index) =>
    placement?.shape === 'dot'
      ? (reserveChip(pins[index], placement) ?? placement)
      : (placement ?? null),
  );
}
