.card {
  position: relative;
  padding: var(--mantine-spacing-lg) 20px;
  border-bottom: 1px solid var(--color-outlineVariant);

  &:has(.link:hover) {
    background: color-mix(in srgb, var(--color-background) 45%, transparent);
  }

  /* Buttons stay above the link, which covers the card. */
  & button {
    position: relative;
  }
}

.link {
  color: inherit;
  text-decoration: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
