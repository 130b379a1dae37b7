import type { ReactElement } from 'react';

import type { NotificationAccess } from '../../hooks/useNotificationPermission';
import { useTranslator } from '../../hooks/useTranslator';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { SectionBlock } from '../common/SectionBlock';

export function PermissionNotice({ access }: { access: NotificationAccess }): ReactElement {
  const { t } = useTranslator();
  return (
    <SectionBlock>
      <AppText variant="label">{t('reminders.deniedMessage')}</AppText>
      <ActionButton
        variant="tinted"
        iconName="notifications-outline"
        label={t('reminders.allow')}
        onPress={access.enableNotifications}
      />
    </SectionBlock>
  );
}
