.row {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-lg);
  padding: var(--mantine-spacing-sm) 20px;
  cursor: pointer;

  &:hover,
  &:has(:checked) {
    background: color-mix(
      in srgb,
      var(--color-primaryContainer) 45%,
      transparent
    );
  }
}
