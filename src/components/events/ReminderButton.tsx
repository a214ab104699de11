import { useFocusEffect } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Event } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { formatDateTime } from '../../utils/dateFormat';
import { Button, type ButtonProps } from '../common/Button';
import { useToast } from '../common/ToastProvider';
import { getReminderId, scheduleEventReminder } from './eventReminders';
import { useNotificationPermissionPrompt } from './useNotificationPermissionPrompt';

export function ReminderButton({ event, style }: { event: Event; style: ButtonProps['style'] }) {
  const { t } = useTranslation('events');
  const { push, crashReports } = useServices();
  const showToast = useToast();
  const ensurePermission = useNotificationPermissionPrompt();
  const [isScheduled, setIsScheduled] = useState(false);
  const reminderId = getReminderId(event);

  useFocusEffect(
    useCallback(() => {
      push
        .listReminderIds()
        .then(reminderIds => setIsScheduled(reminderIds.includes(reminderId)))
        .catch(crashReports.reportError);
    }, [push, crashReports, reminderId]),
  );

  async function scheduleReminder() {
    const fireAt = (await ensurePermission()) && (await scheduleEventReminder(push, event));
    if (fireAt) {
      setIsScheduled(true);
      showToast({
        message: t('reminder.scheduled', { time: formatDateTime(fireAt, event.timeZone) }),
      });
    }
  }

  async function cancelReminder() {
    await push.cancelReminder(reminderId);
    setIsScheduled(false);
    showToast({ message: t('reminder.canceled') });
  }

  const [toggleReminder] = useAsyncAction(isScheduled ? cancelReminder : scheduleReminder);
  return (
    <Button
      label={t(isScheduled ? 'reminder.isSet' : 'reminder.set')}
      accessibilityLabel={isScheduled ? t('reminder.cancel') : undefined}
      icon={isScheduled ? BellRing : Bell}
      variant={isScheduled ? 'filled' : 'outline'}
      size="small"
      onPress={toggleReminder}
      style={style}
    />
  );
}
