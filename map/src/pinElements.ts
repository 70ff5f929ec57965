import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { MapPin, MapScene } from '../../src/domain/map/protocol';
import { DOT_SIZE, type PinPlacement, type ScreenPoint } from './pinLayout';

type Labels = MapScene['labels'];

const CHIP_FONT = '600 13px Pretendard';
const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const DIGIT_WIDTH = 8;
/** The chip's horizontal padding plus the gap after its dot. */
const CHIP_SPACING = 16;

const ICON_BY_STATUS: Partial<Record<MapPin['status'], IconDefinition>> = {
  done: faCheck,
  failed: faXmark,
  skipped: faForward,
};

const measuringContext = document.createElement('canvas').getContext('2d')!;
const widthByText = new Map<string, number>();

/** Digits are tabular, so all times of one pattern share one measurement. */
function measureChipText(text: string): number {
  const pattern = text.replace(/\d/g, '0');
  let width = widthByText.get(pattern);
  if (width === undefined) {
    measuringContext.font = CHIP_FONT;
    width = Math.ceil(measuringContext.measureText(pattern).width);
    widthByText.set(pattern, width);
  }
  return width;
}

export function measureDotWidth({ status, number }: MapPin): number {
  const digitCount = ICON_BY_STATUS[status] ? 0 : String(number).length;
  return DOT_SIZE + Math.max(0, digitCount - 2) * DIGIT_WIDTH;
}

export function measureChipWidth(pin: MapPin, labels: Labels): number | null {
  if (pin.eta === null) {
    return null;
  }
  const textWidth = measureChipText(`${pin.eta} ${labels.estimate}`);
  return measureDotWidth(pin) + CHIP_SPACING + textWidth;
}

export function createIcon({ icon }: IconDefinition): SVGElement {
  const [width, height, , , pathData] = icon;
  const svg = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  svg.setAttribute('viewBox', `0 0 ${width} ${height}`);
  path.setAttribute('d', String(pathData));
  svg.append(path);
  return svg;
}

/** A string in `content` becomes a text node, and is never parsed as HTML. */
export function createSpan(
  className: string,
  ...content: (Node | string)[]
): HTMLElement {
  const span = document.createElement('span');
  span.className = className;
  span.append(...content);
  return span;
}

function buildAccessibleName(pin: MapPin, labels: Labels): string {
  return [
    pin.number,
    pin.name,
    labels.status[pin.status],
    pin.eta && `${pin.eta} ${labels.estimate}`,
    pin.isLate && labels.late,
  ]
    .filter(Boolean)
    .join(', ');
}

export function createPinElement(
  pin: MapPin,
  color: string,
  labels: Labels,
): HTMLElement {
  const icon = ICON_BY_STATUS[pin.status];
  const button = document.createElement('button');
  button.className = `pin ${pin.status}`;
  button.classList.toggle('late', pin.isLate);
  button.setAttribute('aria-label', buildAccessibleName(pin, labels));
  button.style.setProperty('--pinColor', color);
  button.append(
    createSpan('dot', icon ? createIcon(icon) : String(pin.number)),
    createSpan('eta', `${pin.eta ?? ''} `, createSpan('unit', labels.estimate)),
  );
  return button;
}

/** Sizes the element, and offsets it from the point that it is translated to. */
export function applyPlacement(
  element: HTMLElement,
  placement: PinPlacement,
  anchor: ScreenPoint,
): void {
  element.dataset.shape = placement.shape;
  element.style.width = `${placement.maxX - placement.minX}px`;
  element.style.top = `${placement.minY - anchor.y}px`;
  element.style.setProperty('--anchorX', `${anchor.x - placement.minX}px`);
}
