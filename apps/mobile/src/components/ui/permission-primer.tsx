import type { ReactNode } from 'react';

import { Button, type ButtonAction } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { Text } from './text';

interface PermissionPrimerProps {
  icon: IconName;
  title: string;
  message: string;
  /** Opens the system's dialog. */
  action: ButtonAction;
  isLoading: boolean;
}

/** Explains a permission in the app's own words. */
export function PermissionPrimer({ icon, title, message, action, isLoading }: PermissionPrimerProps): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="detail" color="textMuted">
        {message}
      </Text>
      <Button variant="secondary" icon={icon} isLoading={isLoading} {...action} />
    </Card>
  );
}
