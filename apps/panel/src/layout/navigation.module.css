.bar {
  position: fixed;
  inset: auto 16px calc(12px + env(safe-area-inset-bottom));
  z-index: var(--mantine-z-index-app);
  display: flex;
  max-width: 26rem;
  margin: 0 auto;
  padding: 5px;
  border: 1px solid var(--divider);
  border-radius: 999px;
  background: var(--floating-surface);
  box-shadow: var(--shadow);
}

.link {
  position: relative;
  display: grid;
  flex: 1;
  min-height: 3.5rem;
  place-content: center;
  justify-items: center;
  border-radius: 999px;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 500;
  text-decoration: none;

  &:active {
    transform: scale(0.98);
  }
  &[aria-current] {
    background: var(--gold-gradient);
    color: var(--on-gold);
  }
}

.badge {
  position: absolute;
  top: 3px;
  left: calc(50% + 6px);
  min-width: 1.25rem;
  padding-inline: 5px;
  border-radius: 999px;
  background: var(--error-solid);
  color: var(--on-solid);
  line-height: 1.25rem;
  text-align: center;
}
