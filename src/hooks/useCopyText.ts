import { useTranslation } from 'react-i18next';
import { useToast } from '../components/common/ToastProvider';
import { useServices } from '../services/ServicesContext';

export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return function copyText(text: string) {
    clipboard.copyText(text);
    showToast({ message: t('copied') });
  };
}
