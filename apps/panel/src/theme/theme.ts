import { createTheme, type CSSVariablesResolver } from '@mantine/core';

import controls from './controls.module.css';
import surfaces from './surfaces.module.css';

/** A value of the `data-tone` attribute, which tokens.css maps to colours. */
export type Tone = 'neutral' | 'success' | 'warning' | 'error';

const fieldTheme = { defaultProps: { size: 'md' } };

export const theme = createTheme({
  fontFamily: 'Roboto, sans-serif',
  headings: {
    sizes: {
      h1: { fontSize: '1.875rem', lineHeight: '1.2' },
      h2: { fontSize: '1.3125rem', lineHeight: '1.3' },
      h3: { fontSize: '1.0625rem', lineHeight: '1.3' },
    },
  },
  spacing: { xs: '0.25rem', sm: '0.5rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
  defaultRadius: 16,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { variant: 'default', radius: 'xl', fz: 22 }, classNames: { root: controls.button } },
    Alert: { classNames: { root: surfaces.alert, message: surfaces.alertMessage } },
    Badge: { defaultProps: { size: 'lg' }, classNames: { root: surfaces.badge } },
    Button: {
      defaultProps: { variant: 'filled', size: 'md', px: 'md', loaderProps: { color: 'currentColor' } },
      classNames: { root: controls.button, label: controls.buttonLabel, section: controls.buttonSection },
    },
    Card: { classNames: { root: surfaces.card } },
    Chip: { classNames: { label: controls.chip, iconWrapper: controls.chipIcon } },
    Input: { classNames: { input: controls.input } },
    InputWrapper: {
      classNames: { label: controls.inputLabel, description: controls.inputDescription, error: controls.inputError },
    },
    Modal: {
      defaultProps: { size: 520, centered: true },
      classNames: {
        inner: surfaces.sheetPosition,
        content: surfaces.sheet,
        header: surfaces.sheetHeader,
        title: surfaces.sheetTitle,
      },
    },
    Notification: { classNames: { root: surfaces.toast, description: surfaces.toastMessage } },
    SegmentedControl: {
      defaultProps: { fullWidth: true, radius: 'xl', withItemsBorders: false },
      classNames: { root: controls.segments, indicator: controls.segmentIndicator, label: controls.segmentLabel },
    },
    Switch: {
      defaultProps: { size: 'md', labelPosition: 'left', withThumbIndicator: false },
      classNames: { body: controls.switchBody, track: controls.switchTrack },
    },
    NativeSelect: fieldTheme,
    Textarea: { defaultProps: { size: 'md', rows: 3 } },
    TextInput: fieldTheme,
  },
});

const TOKEN_VARIABLES = {
  '--mantine-color-body': 'var(--background)',
  '--mantine-color-text': 'var(--text)',
  '--mantine-color-dimmed': 'var(--text-muted)',
  '--mantine-color-placeholder': 'var(--text-muted)',
  '--mantine-color-anchor': 'var(--accent)',
  '--mantine-color-error': 'var(--error)',
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: TOKEN_VARIABLES,
  dark: TOKEN_VARIABLES,
});
