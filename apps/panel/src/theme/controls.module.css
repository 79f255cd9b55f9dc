.button {
  display: inline-grid;
  align-items: center;
  height: auto;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  border: 0;
  font-weight: 500;
  transition: transform 100ms;

  &:active {
    transform: scale(0.98);
  }
  &[data-variant='filled'] {
    background: var(--gold-gradient);
    color: var(--on-gold);
    font-weight: 700;
  }
  &[data-variant='default'] {
    background: var(--surface-strong);
    color: var(--text);
  }
  &[data-variant='subtle'] {
    background: none;
    color: var(--tone, var(--accent));
  }
  &[data-variant='danger'] {
    background: var(--error-solid);
    color: var(--on-solid);
  }
  &:disabled:not([data-loading]) {
    opacity: 0.45;
  }

  @media (hover: hover) {
    &:hover:not(:disabled) {
      filter: brightness(0.95);
    }
  }
}

.buttonLabel {
  padding-block: 8px;
  line-height: 1.2;
  white-space: normal;
}

.buttonSection {
  margin-inline-end: 8px;
}

.input {
  --input-height: var(--touch-size);
  border-color: var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);

  &:focus {
    border-color: var(--accent);
    box-shadow: 0 0 0 1px var(--accent);
  }
  &[type='time'] {
    padding-inline: 10px 6px;
  }
  &[data-error] {
    border-color: var(--error);
  }
}

.inputLabel {
  margin-bottom: 4px;
  font-size: var(--mantine-font-size-sm);
}

.inputDescription {
  margin-bottom: 6px;
}

.inputError {
  margin-top: 6px;
}

.chip {
  height: var(--touch-size);
  padding-inline: 16px;
  background: var(--surface-strong);
  font-weight: 500;

  &[data-checked] {
    --chip-icon-color: var(--on-gold);
    padding-inline: 8px;
    background: var(--gold);
    color: var(--on-gold);
  }
}

.chipIcon {
  width: 16px;
}

.switchBody {
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: var(--touch-size);
}
.switchTrack {
  flex-shrink: 0;
  background: var(--outline);
}
input:checked + .switchTrack {
  background: var(--gold);
}

.segments {
  background: var(--surface-strong);
}
.segmentIndicator {
  background: var(--background);
}
.segmentLabel {
  display: grid;
  min-height: 2.75rem;
  place-items: center;
  color: var(--text-muted);

  &[data-active] {
    color: var(--text);
  }
}
