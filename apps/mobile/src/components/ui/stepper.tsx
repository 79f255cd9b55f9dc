import { makeStyles } from '@rneui/themed';
import { useState, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

interface StepperProps {
  /** The value with its unit: "4 people". */
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, decreaseLabel, increaseLabel, value, min, max, onChange }: StepperProps): ReactNode {
  const styles = useStyles();
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged && label);

  function changeValue(newValue: number): void {
    setHasChanged(true);
    onChange(newValue);
  }

  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        icon="remove"
        label={decreaseLabel}
        background="background"
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" align="center">
        {label}
      </Text>
      <IconButton
        icon="add"
        label={increaseLabel}
        background="background"
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  stepper: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: colors.surface },
}));
