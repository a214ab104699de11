import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import packages from '../../assets/generated/licenses.json';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Sheet } from '../../components/common/Sheet';
import { ListSection } from '../../components/profile/ListSection';
import { useExternalLinks } from '../../hooks/useExternalLinks';

const credits = [
  { key: 'geoNames', url: 'https://www.geonames.org' },
  { key: 'census', url: 'https://github.com/topojson/us-atlas' },
  { key: 'comfortaa', url: 'https://github.com/alexeiva/comfortaa' },
  { key: 'lucide', url: 'https://lucide.dev' },
] as const;

export function LicensesScreen() {
  const { t } = useTranslation('profile', { keyPrefix: 'licenses' });
  const { openUrl } = useExternalLinks();
  const [openPackage, setOpenPackage] = useState<(typeof packages)[number]>();
  return (
    <ScreenFrame title={t('title')}>
      <ListSection title={t('credits')}>
        {credits.map(({ key, url }) => (
          <ListRow
            key={key}
            title={t(`${key}.title`)}
            description={t(`${key}.description`)}
            trailing={<Icon icon={ExternalLink} size={18} color="textMuted" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListSection>
      <ListSection title={t('packages')}>
        {packages.map(entry => (
          <ListRow
            key={entry.name}
            title={entry.name}
            value={entry.license}
            onPress={() => setOpenPackage(entry)}
          />
        ))}
      </ListSection>
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(undefined)}>
          <AppText variant="caption" color="textMuted">
            {openPackage.text ?? openPackage.license}
          </AppText>
          {openPackage.text === null && (
            <Button
              label={t('openPackagePage')}
              variant="outline"
              icon={ExternalLink}
              onPress={() => openUrl(`https://www.npmjs.com/package/${openPackage.name}`)}
            />
          )}
        </Sheet>
      )}
    </ScreenFrame>
  );
}
