import type { PropsWithChildren, ReactNode } from 'react';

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
  return (
    <Row>
      <Column gap="xxs" flex={1}>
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
