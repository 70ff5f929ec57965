import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const BLOCK_WIDTH = 140;
const BLOCK_HEIGHT = 110;
const BLOCK_RECTANGLES = [
  { x: 16, y: 16, width: 62, height: 36 },
  { x: 84, y: 16, width: 40, height: 78 },
  { x: 16, y: 58, width: 62, height: 36 },
];
const ROUTE_PATH = 'M140 660H280V550H420V440H280V330H560V220H700';
const ROTATION_DEGREES = -12;
const PINS = [
  { x: 280, y: 550, time: '08:50' },
  { x: 420, y: 440, time: '09:15' },
  { x: 280, y: 330, time: '09:40' },
  { x: 560, y: 300, time: '10:20' },
];

/** A decorative street map with a route and its pins. */
export function RouteIllustration(): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 800 880" preserveAspectRatio="xMidYMid slice">
      <pattern
        id="city-block"
        width={BLOCK_WIDTH}
        height={BLOCK_HEIGHT}
        patternUnits="userSpaceOnUse"
      >
        <rect
          width={BLOCK_WIDTH}
          height={BLOCK_HEIGHT}
          fill="var(--color-mapRoad)"
        />
        <rect
          x={7}
          y={7}
          width={126}
          height={96}
          rx={8}
          fill="var(--color-mapLand)"
        />
        {BLOCK_RECTANGLES.map((rectangle, index) => (
          <rect
            key={index}
            {...rectangle}
            rx={4}
            fill="var(--color-mapBuilding)"
          />
        ))}
      </pattern>
      <g transform={`rotate(${ROTATION_DEGREES} 400 440)`}>
        <rect
          x={-200}
          y={-200}
          width={1200}
          height={1280}
          fill="url(#city-block)"
        />
        <g fill="var(--color-mapPark)">
          <rect x={147} y={117} width={266} height={96} rx={8} />
          <rect x={7} y={337} width={126} height={206} rx={8} />
          <rect x={567} y={337} width={126} height={96} rx={8} />
        </g>
        <path
          d="M180 1060C240 800 420 800 520 700S700 520 980 540V1060Z"
          fill="var(--color-mapWater)"
          stroke="var(--color-mapRoad)"
          strokeWidth={18}
        />
        <g fill="none" strokeLinecap="round" strokeLinejoin="round">
          <path d={ROUTE_PATH} stroke="var(--color-surface)" strokeWidth={14} />
          <path d={ROUTE_PATH} stroke="var(--color-primary)" strokeWidth={7} />
        </g>
        <g
          fill="var(--color-surface)"
          stroke="var(--color-onSurface)"
          strokeWidth={8}
        >
          <circle cx={140} cy={660} r={10} />
          <circle cx={700} cy={220} r={10} />
        </g>
        {PINS.map((pin, index) => (
          <Pin key={pin.time} {...pin} stopNumber={index + 1} />
        ))}
      </g>
    </svg>
  );
}

interface PinProps {
  x: number;
  y: number;
  time: string;
  stopNumber: number;
}

function Pin({ x, y, time, stopNumber }: PinProps): ReactElement {
  const { t } = useTranslation();
  return (
    <g
      transform={`translate(${x} ${y}) rotate(${-ROTATION_DEGREES})`}
      fontSize={16}
      fontWeight={700}
      dominantBaseline="central"
    >
      <rect
        x={-20}
        y={-20}
        width={134}
        height={40}
        rx={20}
        fill="var(--color-surfaceElevated)"
        style={{ filter: 'drop-shadow(var(--mantine-shadow-md))' }}
      />
      <circle r={16} fill="var(--color-primary)" />
      <text textAnchor="middle" fill="var(--color-onPrimary)">
        {stopNumber}
      </text>
      <text x={24} fill="var(--color-onSurface)">
        {time}{' '}
        <tspan fontSize={14} fontWeight={400}>
          {t('common.estimateShort')}
        </tspan>
      </text>
    </g>
  );
}
