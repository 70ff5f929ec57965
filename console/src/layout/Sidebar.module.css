.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-xl);
  width: 248px;
  height: 100dvh;
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-md)
    var(--mantine-spacing-md);
  overflow-y: auto;
  border-right: 1px solid var(--color-outlineVariant);
  background: var(--color-surface);
}

.brand,
.link,
.account {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-md);
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
}

.details {
  flex: 1;
  min-width: 0;
}

.navigation {
  display: grid;
  flex: 1;
  align-content: start;
  gap: var(--mantine-spacing-lg);
}

.group {
  display: grid;
  gap: 2px;
}

.groupTitle {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  color: var(--color-onSurfaceVariant);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.link {
  min-height: 44px;
  padding-inline: var(--mantine-spacing-md);
  color: var(--color-onSurfaceVariant);
  font-weight: 600;
  text-decoration: none;
}

.linkIcon {
  font-size: 16px;
}

.link:hover,
.account:hover {
  background: var(--color-background);
  color: var(--color-onSurface);
}

.link[aria-current='page'] {
  background: var(--color-primaryContainer);
  color: var(--color-primary);
}

.accountIcon {
  color: var(--color-onSurfaceVariant);
}

@media (max-width: 68em) {
  .sidebar {
    width: 92px;
    padding: var(--mantine-spacing-lg) var(--mantine-spacing-sm);
  }

  .brand,
  .account {
    justify-content: center;
  }

  .details,
  .groupTitle,
  .accountIcon {
    display: none;
  }

  .link {
    flex-direction: column;
    gap: var(--mantine-spacing-xs);
    padding: var(--mantine-spacing-md) 0 var(--mantine-spacing-sm);
    font-size: var(--mantine-font-size-xs);
  }
}
