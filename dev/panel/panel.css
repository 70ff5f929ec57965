.preview-layout {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px clamp(16px, 3vw, 32px);
}

.phone-frame {
  position: sticky;
  top: 16px;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid var(--mantine-color-gray-8);
  border-radius: 32px;
  box-shadow: var(--mantine-shadow-xl);
}

.panel {
  flex: 1;
  min-width: 0;
  max-width: 1100px;
}

.panel-sections {
  columns: 340px;
  column-gap: 16px;
}

.panel-sections > * {
  break-inside: avoid;
}

.switch-row {
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}

.switch-row-label {
  font-size: var(--mantine-font-size-sm);
}

/* The whole row is the switch's target. */
.switch-row-input {
  z-index: 2;
  width: 100%;
  height: 100%;
  cursor: pointer;
}
