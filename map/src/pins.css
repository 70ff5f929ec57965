/* The sizes match the constants in pinLayout.ts. */

#pins {
  position: absolute;
  z-index: 1;
}

.pin {
  position: absolute;
  left: calc(-1 * var(--anchorX));
  display: flex;
  align-items: center;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: none;
  box-shadow: 0 2px 6px -2px var(--scrim);
  color: var(--onSurface);
  font:
    600 13px/16px Pretendard,
    sans-serif;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
  cursor: pointer;
}

.dot {
  display: flex;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  min-width: 26px;
  height: 26px;
  padding: 0 3px;
  border: 2px solid var(--surface);
  border-radius: 13px;
  background: var(--pinColor) padding-box;
  color: var(--onPrimary);
  font-size: 12px;
}

.dot svg {
  width: 11px;
  height: 11px;
  fill: currentColor;
}

.pin[data-shape='dot'] .eta {
  display: none;
}

.pin[data-shape^='chip'] {
  height: 32px;
  padding: 0 8px 0 3px;
  background: var(--surfaceElevated);
}

.pin[data-shape^='chip'] .dot {
  flex-grow: 0;
  border-color: transparent;
}

/* The tail, which points at the anchor. */
.pin[data-shape^='chip']::before {
  content: '';
  position: absolute;
  z-index: -1;
  left: calc(var(--anchorX) - 5px);
  width: 10px;
  height: 10px;
  border-radius: 2px;
  background: inherit;
  transform: rotate(45deg);
}

.pin[data-shape='chipAbove']::before {
  bottom: -4px;
}

.pin[data-shape='chipBelow']::before {
  top: -4px;
}

.eta {
  flex-grow: 1;
}

.unit {
  font-size: 12px;
  font-weight: 500;
}

.pin.pending:not(.late) .unit {
  opacity: 0.72;
}

.pin.late {
  color: var(--error);
}

.pin.current[data-shape^='chip'] {
  background: var(--pinColor);
  color: var(--onPrimary);
}

.pin.current[data-shape^='chip'] .dot {
  background-color: var(--onPrimary);
  color: var(--pinColor);
}

.terminal {
  --pinColor: var(--onSurface);
  color: var(--surface);
  box-shadow: 0 2px 6px -2px var(--scrim);
}

.position {
  --pinColor: var(--primary);
  width: 12px;
  height: 12px;
  border: 3px solid var(--onMedia);
  border-radius: 50%;
  background: var(--pinColor);
  box-shadow: 0 1px 4px -1px var(--scrim);
  pointer-events: none;
}

/* The halo. */
.position::before,
.pin.current[data-shape='dot']::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: calc(50% - 21px);
  border-radius: 50%;
  background: var(--pinColor);
  opacity: 0.2;
  pointer-events: none;
}
