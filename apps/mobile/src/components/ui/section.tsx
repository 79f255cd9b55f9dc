import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Button, type ButtonAction } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  /** `heading` is for the groups of a form or a sheet. */
  variant?: 'title' | 'heading';
  action?: ButtonAction;
}

export function SectionHeader({ title, subtitle, variant = 'title', action }: SectionHeaderProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Row wrap={isLargeText}>
      <Column gap="xxs" style={styles.texts}>
        <Text role="heading" variant={variant}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {action && <Button variant="plain" {...action} />}
    </Row>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <Column>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1 } });
