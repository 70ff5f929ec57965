.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--mantine-spacing-xl);
  padding-block: var(--mantine-spacing-md);
}

.row + .row {
  border-top: 1px solid var(--color-outlineVariant);
}

.saveBar {
  position: sticky;
  bottom: var(--mantine-spacing-lg);
  z-index: var(--mantine-z-index-app);
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-md) 20px;
}
