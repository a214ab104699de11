import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { Brewery } from '../../lib/api/generated/endpoints';
import { buildPhoneUrl, formatPhoneNumber, formatWebsiteHost } from '../../utils/contactFormat';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';

export function ContactList({ brewery: { phone, websiteUrl } }: { brewery: Brewery }) {
  const { t } = useTranslation('brewery');
  const { openUrl } = useExternalLinks();
  if (!phone && !websiteUrl) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeading title={t('contact')} />
      <ListGroup>
        {phone ? (
          <ListRow
            icon={Phone}
            title={t('call')}
            description={formatPhoneNumber(phone)}
            onPress={() => openUrl(buildPhoneUrl(phone))}
          />
        ) : null}
        {websiteUrl ? (
          <ListRow
            icon={Globe}
            title={t('website')}
            description={formatWebsiteHost(websiteUrl)}
            onPress={() => openUrl(websiteUrl)}
          />
        ) : null}
      </ListGroup>
    </Column>
  );
}
