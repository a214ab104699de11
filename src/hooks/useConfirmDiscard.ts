import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common/ConfirmProvider';

/** Returns a function that resolves to whether the user agrees to discard unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();

  return function confirmDiscard(): Promise<boolean> {
    return askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  };
}
