.timeline {
  margin: 0;
  padding: var(--mantine-spacing-sm) 0;
  list-style: none;
}

.item {
  position: relative;
  padding: var(--mantine-spacing-md) 20px;

  &[aria-current='true'] {
    border-radius: var(--mantine-radius-md);
    outline: 2px solid var(--color-primary);
    outline-offset: -4px;
  }

  /* The line to the next marker. */
  &:not(:last-child)::before {
    content: '';
    position: absolute;
    top: 42px;
    bottom: -8px;
    left: 32px;
    width: 2px;
    background: var(--color-outlineVariant);
  }
}

.log {
  margin: var(--mantine-spacing-sm) 0 0 38px;

  &:empty {
    display: none;
  }
}

.note {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: 10px;
  background: var(--color-background);
  white-space: pre-wrap;
}

.clip {
  width: 100%;
  height: 40px;
}
