body {
  background: var(--color-background);
  overflow-wrap: break-word;
  /* Korean text wraps between words, not between syllables. */
  word-break: keep-all;
}

time {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
