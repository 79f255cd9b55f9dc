.viewfinder {
  position: relative;
  overflow: hidden;
  aspect-ratio: 1;
  border-radius: 16px;
  background: var(--surface-strong);

  & video {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  /* Marks the central two thirds, which the scanner reads. */
  &::after {
    content: '';
    position: absolute;
    inset: 16%;
    border: 4px solid var(--gold);
    border-radius: 16px;
  }
}

.panel {
  display: grid;
  min-height: min(20rem, 42dvh);
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
  white-space: pre-line;

  &[data-tone] {
    background: var(--tone-solid);
    color: var(--on-solid);
  }
}
