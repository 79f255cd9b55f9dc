.row {
  display: flex;
  width: 100%;
  min-height: 4rem;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
  transition: transform 100ms;

  &:active {
    transform: scale(0.98);
  }

  @media (hover: hover) {
    &:hover {
      background: var(--surface-strong);
    }
  }
}
