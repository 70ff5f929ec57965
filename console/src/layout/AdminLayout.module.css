.layout {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
}

.main {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xl);
  width: 100%;
  max-width: 1440px;
  margin-inline: auto;
  padding: var(--mantine-spacing-xxl) 40px;
}

@media (max-width: 68em) {
  .main {
    padding: var(--mantine-spacing-xl);
  }
}
