import { Input, makeStyles, useTheme } from '@rneui/themed';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves the label to screen readers, for a field that explains itself, such as search. */
  isLabelHidden?: boolean;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactElement<object>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, mode } = useTheme().theme;
  const [isFocused, setIsFocused] = useState(false);
  const note = error || hint;
  useAnnouncement(error);

  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Input
        aria-label={label}
        leftIcon={icon && <Icon name={icon} color="textMuted" />}
        rightIcon={trailing}
        renderErrorMessage={false}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        keyboardAppearance={mode}
        containerStyle={styles.container}
        inputContainerStyle={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}
        inputStyle={[styles.input, inputProps.multiline && styles.multilineInput]}
        leftIconContainerStyle={styles.leading}
        rightIconContainerStyle={styles.trailing}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {note ? (
        <Text variant="detail" color={error ? 'error' : 'textMuted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, typography }) => ({
  container: { paddingHorizontal: 0 },
  frame: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.error },
  // No lineHeight: it shifts the text of a single-line field on iOS.
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 120, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  leading: { paddingLeft: spacing.sm, paddingRight: 0 },
  trailing: { height: MIN_TOUCH_SIZE, marginVertical: 0, marginRight: -spacing.sm, paddingRight: 0 },
}));
