import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUpdatePrizeMutation, type Prize } from '../../lib/api/generated/endpoints';
import { Button } from '../common/Button';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';

export function PrizeArchiveButton({ prize }: { prize: Prize }) {
  const { t } = useTranslation('rewards');
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const [updatePrize] = useUpdatePrizeMutation();

  const [toggleArchived, isBusy] = useAsyncAction(async () => {
    const confirmation = {
      title: t('prizeForm.archiveTitle', { title: prize.title }),
      message: t('prizeForm.archiveMessage'),
      confirmLabel: t('prizeForm.archiveConfirm'),
      isDestructive: true,
    };
    if (prize.active && !(await askConfirmation(confirmation))) {
      return;
    }
    await updatePrize({ id: prize.id, body: { active: !prize.active } }).unwrap();
    showToast({ message: t(prize.active ? 'prizeForm.archived' : 'prizeForm.restored') });
  });

  return (
    <Button
      label={t(prize.active ? 'prizeForm.archive' : 'prizeForm.restore')}
      variant={prize.active ? 'danger' : 'outline'}
      icon={prize.active ? Archive : ArchiveRestore}
      isBusy={isBusy}
      onPress={toggleArchived}
    />
  );
}
