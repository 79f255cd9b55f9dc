.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: 16px -16px -16px;
  padding: 12px 16px 16px;
  border-top: 1px solid var(--divider);
  background: var(--floating-surface);
}
