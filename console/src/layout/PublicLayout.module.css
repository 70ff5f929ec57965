.layout {
  display: grid;
  grid-template-columns: minmax(480px, 5fr) 6fr;
  min-height: 100dvh;
  background: var(--color-surface);
}

.column {
  display: flex;
  flex-direction: column;
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-xxl);
}

.main {
  width: 100%;
  max-width: 380px;
  margin: auto;
  padding-block: var(--mantine-spacing-xxl) 72px;
}

.illustration {
  position: relative;
  margin: var(--mantine-spacing-lg);
  overflow: hidden;
  border-radius: var(--mantine-radius-xl);

  & > svg {
    position: absolute;
    width: 100%;
    height: 100%;
  }
}

@media (max-width: 56em) {
  .layout {
    grid-template: 1fr min(50vw, 40dvh) / minmax(0, 1fr);
  }
}
