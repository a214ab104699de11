import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequireConnection } from '../../hooks/useRequireConnection';
import { useDeleteCheckInMutation } from '../../lib/api/generated/endpoints';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';

/** Returns an action that asks first and then deletes a check-in. */
export function useDeleteCheckIn() {
  const { t } = useTranslation('passport');
  const requireConnection = useRequireConnection();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const [sendDeletion] = useDeleteCheckInMutation();

  const [deleteCheckIn] = useAsyncAction(async (id: string, breweryName: string) => {
    const isConfirmed =
      requireConnection() &&
      (await askConfirmation({
        title: t('history.deleteTitle'),
        message: t('history.deleteMessage', { name: breweryName }),
        confirmLabel: t('history.deleteConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await sendDeletion({ id }).unwrap();
      showToast({ message: t('history.deleted') });
    }
  });
  return deleteCheckIn;
}
