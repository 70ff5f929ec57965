.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(116px, 1fr));
  row-gap: var(--mantine-spacing-md);
  margin: 0;
  padding: 14px 0;
}

.figure {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding: 0 20px;

  & + & {
    border-left: 1px solid var(--color-outlineVariant);
  }
}
