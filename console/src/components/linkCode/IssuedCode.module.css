.panel {
  display: grid;
  justify-items: center;
  padding: var(--mantine-spacing-xl);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-background);
}

.qrCode {
  margin-bottom: var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
}

.code {
  font-family: inherit;
  font-size: var(--mantine-h1-font-size);
  font-weight: 700;
  letter-spacing: 0.16em;
  user-select: all;
}
