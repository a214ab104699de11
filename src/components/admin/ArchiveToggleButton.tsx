import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../common/Button';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';

export interface ArchiveToggleButtonProps {
  entityName: string;
  isArchived: boolean;
  /** Says what archiving changes for visitors. */
  archiveMessage: string;
  onChange(archived: boolean): Promise<unknown>;
}

/** Archives an entity after a confirmation, or restores it. */
export function ArchiveToggleButton({
  entityName,
  isArchived,
  archiveMessage,
  onChange,
}: ArchiveToggleButtonProps) {
  const { t } = useTranslation('common', { keyPrefix: 'archiving' });
  const askConfirmation = useConfirm();
  const showToast = useToast();

  const [toggleArchived, isBusy] = useAsyncAction(async () => {
    const isConfirmed =
      isArchived ||
      (await askConfirmation({
        title: t('question', { name: entityName }),
        message: archiveMessage,
        confirmLabel: t('confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await onChange(!isArchived);
      showToast({ message: t(isArchived ? 'restored' : 'archived', { name: entityName }) });
    }
  });

  return (
    <Button
      label={t(isArchived ? 'restore' : 'archive')}
      variant={isArchived ? 'outline' : 'danger'}
      icon={isArchived ? ArchiveRestore : Archive}
      isBusy={isBusy}
      onPress={toggleArchived}
    />
  );
}
