.thumbnail {
  display: grid;
  place-items: center;
  overflow: hidden;
  border-radius: 10px;
  background: var(--color-background);
  color: var(--color-onSurfaceVariant);

  & img {
    width: 100%;
    aspect-ratio: 1;
    object-fit: cover;
  }

  &:is(button):hover {
    opacity: 0.85;
  }
}

.photo {
  width: 100%;
  height: min(68dvh, 720px);
  border-radius: var(--mantine-radius-md);
  background: var(--color-mediaBackground);
  color: var(--color-onMedia);
  object-fit: contain;
}
