import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('tabs.Profile')} leading="none">
      <Skeleton />
    </ScreenFrame>
  );
}
