import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import type { QueueEntry } from '../../offline/queueEntry';
import { getReminderTime, scheduleQueueReminder } from '../../offline/queueReminder';
import { useServices } from '../../services/ServicesContext';
import { selectIsEntryUnsaved } from '../../store/checkInQueueSlice';
import { useAppSelector } from '../../store/hooks';
import { formatDateTime } from '../../utils/dateFormat';
import { IconSeal } from '../artwork/IconSeal';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ScreenFrame } from '../common/ScreenFrame';
import { CloseResultButton } from './CloseResultButton';
import { ResultLayout } from './ResultLayout';

export function QueuedResult({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation('checkIn');
  const services = useServices();
  const isUnsaved = useAppSelector(state => selectIsEntryUnsaved(state, entry.id));
  const { status, requestPermission } = usePermission('notifications');
  const reminderPermission = getReminderTime(entry) && status;
  const sealSize = useWindowDimensions().height / 6;
  const [enableReminder] = useAsyncAction(async () => {
    if ((await requestPermission()) === 'granted') {
      await scheduleQueueReminder(services, entry);
    }
  });

  return (
    <ScreenFrame
      footer={
        <>
          {reminderPermission === 'requestable' && (
            <Button label={t('queued.reminderAction')} icon={Bell} onPress={enableReminder} />
          )}
          <CloseResultButton
            variant={reminderPermission === 'requestable' ? 'outline' : 'filled'}
          />
        </>
      }
    >
      <ResultLayout
        artwork={
          <IconSeal icon={CloudUpload} tone={isUnsaved ? 'danger' : 'primary'} size={sealSize} />
        }
        title={t('queued.title')}
        message={t(isUnsaved ? 'queued.unsaved' : 'queued.message', { name: entry.brewery.name })}
      >
        <ListGroup>
          <ListRow
            icon={Clock}
            title={t('queued.deadline', { time: formatDateTime(entry.expiresAt) })}
            description={t('queued.deadlineHint')}
          />
          {reminderPermission === 'requestable' && (
            <ListRow
              icon={Bell}
              title={t('queued.reminderTitle')}
              description={t('queued.reminderReason')}
            />
          )}
          {reminderPermission === 'granted' && (
            <ListRow
              icon={BellRing}
              title={t('queued.reminderSetTitle')}
              description={t('queued.reminderSet')}
            />
          )}
        </ListGroup>
      </ResultLayout>
    </ScreenFrame>
  );
}
