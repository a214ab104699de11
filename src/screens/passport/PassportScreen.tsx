import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';

export function PassportScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('tabs.Passport')} leading="none">
      <Skeleton />
    </ScreenFrame>
  );
}
