.card {
  border: 1px solid var(--color-outlineVariant);
}

.fieldLabel {
  margin-bottom: 6px;
  color: var(--color-onSurfaceVariant);
  font-size: var(--mantine-font-size-sm);
}

.fieldMessage {
  margin-top: 6px;
  line-height: var(--mantine-line-height-sm);
}

.option {
  min-height: 40px;
  border-radius: 8px;
  font-size: var(--mantine-font-size-md);
}

.option:is(:hover, :focus):not([data-combobox-selected]) {
  background: var(--color-background);
}

.modalHeader {
  padding-bottom: var(--mantine-spacing-md);
}

.modalTitle {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: var(--mantine-line-height-xs);
  overflow-wrap: anywhere;
}

.scrim {
  background: var(--color-scrim);
}

.pagination {
  --pagination-active-color: var(--color-onPrimary);
}

.segments {
  background: var(--color-background);
}

.segmentLabel {
  padding: 7px var(--mantine-spacing-lg);
  color: var(--color-onSurfaceVariant);
  font-weight: 600;
}

.segmentLabel[data-active] {
  color: var(--color-onPrimary);
}

input:not(:checked) + .switchTrack {
  background: var(--color-outline);
}

.toast {
  padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  background: var(--color-surfaceElevated);
  box-shadow: var(--mantine-shadow-md);
}

.toastMessage {
  color: var(--color-onSurface);
  font-size: var(--mantine-font-size-md);
  font-weight: 500;
}
