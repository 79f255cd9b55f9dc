import { Switch, useTheme } from '@rneui/themed';
import type { NotificationSettings as Settings } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListGroup, ListRow, QueryState, ScrollScreen, Skeleton, Text } from '@/components/ui';
import { useUpdateUser } from '@/hooks/mutations/use-update-user';
import { useUser } from '@/hooks/queries/use-user';

import { PushPermissionNotice } from './push-permission-notice';

function SettingRow({ name, settings }: { name: keyof Settings; settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme().theme;
  const { mutate: updateUser, isPending, variables } = useUpdateUser();
  const title = t(`notifications.settings.${name}.title`);

  return (
    <ListRow
      title={title}
      subtitle={t(`notifications.settings.${name}.subtitle`)}
      trailing={
        <Switch
          aria-label={title}
          value={isPending ? variables.notificationSettings?.[name] : settings[name]}
          hitSlop={spacing.md}
          thumbColor={colors.onImage}
          trackColor={{ false: colors.outline, true: colors.primaryDark }}
          ios_backgroundColor={colors.outline}
          onValueChange={(isEnabled) => updateUser({ notificationSettings: { [name]: isEnabled } })}
        />
      }
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const userQuery = useUser();

  return (
    <ScrollScreen title={t('notifications.title')} onRefresh={userQuery.refetch}>
      <PushPermissionNotice />
      <QueryState
        query={userQuery}
        skeleton={<Skeleton height={200} radius="card" />}
        errorTitle={t('notifications.errorTitle')}
      >
        {({ notificationSettings }) => (
          <Column>
            <ListGroup>
              <SettingRow name="reservationUpdates" settings={notificationSettings} />
              <SettingRow name="reservationReminders" settings={notificationSettings} />
              <SettingRow name="codeReminders" settings={notificationSettings} />
            </ListGroup>
            <Text variant="detail" color="textMuted">
              {t('notifications.footnote')}
            </Text>
          </Column>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
