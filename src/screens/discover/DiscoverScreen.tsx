import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { BrewerySearch } from '../../components/discover/BrewerySearch';
import { DiscoverActions, type ViewName } from '../../components/discover/DiscoverActions';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const origin = useSearchOrigin();
  const [view, setView] = useState<ViewName>('list');
  return (
    <ScreenFrame
      title={t('tabs.Discover')}
      leading="none"
      layout="fixed"
      actions={<DiscoverActions view={view} onViewChange={setView} />}
    >
      <BrewerySearch view={view} origin={origin} />
    </ScreenFrame>
  );
}
