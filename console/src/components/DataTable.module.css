.card {
  position: relative;
  overflow-x: auto;
}

.toolbar,
.footer {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-lg);
  padding: var(--mantine-spacing-lg) 20px;
}

.toolbar {
  flex-wrap: wrap;
  justify-content: space-between;
  border-bottom: 1px solid var(--color-outlineVariant);
}

.footer {
  justify-content: center;
  border-top: 1px solid var(--color-outlineVariant);
}

.table {
  --table-border-color: var(--color-outlineVariant);

  & :is(th, td) {
    padding: 10px var(--mantine-spacing-sm);

    &:first-child {
      padding-left: 20px;
    }

    &:last-child {
      padding-right: 20px;
    }
  }

  & th {
    color: var(--color-onSurfaceVariant);
    font-size: var(--mantine-font-size-sm);
    font-weight: 500;
    white-space: nowrap;
  }

  & td {
    height: 62px;
  }
}

@media (width > 68em) {
  .table {
    font-size: var(--mantine-font-size-md);
  }
}

.actionCell {
  width: 1px;
  text-align: right;
  white-space: nowrap;
}
