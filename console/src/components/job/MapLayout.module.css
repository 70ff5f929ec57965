.layout {
  display: grid;
  grid-template-columns: var(--list-width) minmax(0, 1fr);
  gap: var(--mantine-spacing-lg);
  height: max(480px, 100dvh - var(--reserved-height));
}

.list {
  position: relative;
  overflow-y: auto;
  scrollbar-width: thin;
}

.map {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: var(--color-mapLand);

  & iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.fitButton {
  position: absolute;
  right: var(--mantine-spacing-md);
  bottom: var(--mantine-spacing-md);
  box-shadow: var(--mantine-shadow-md);
}

@media (max-width: 60em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
    height: auto;
  }

  .map {
    order: -1;
    height: 380px;
  }
}
