import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';

export function TrailsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('tabs.Trails')} leading="none">
      <Skeleton />
    </ScreenFrame>
  );
}
