.entry {
  display: grid;
  grid-template-columns: 2fr 3fr;
  align-items: baseline;
  gap: 16px;
  padding-block: 10px;
  white-space: pre-line;

  & + & {
    border-top: 1px solid var(--divider);
  }
}
