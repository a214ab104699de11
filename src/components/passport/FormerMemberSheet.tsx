import { useTranslation } from 'react-i18next';
import type { Stamp } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { StampDisc } from '../artwork/StampDisc';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';

/** Stands in for the brewery's screen, which a former member no longer has. */
export function FormerMemberSheet({ stamp, onClose }: { stamp: Stamp; onClose(): void }) {
  const { t } = useTranslation('passport');
  const date = formatDate(stamp.stampedAt, 'full', stamp.timeZone);
  return (
    <Sheet title={stamp.breweryName} onClose={onClose}>
      <Column align="center" gap="lg">
        <StampDisc {...stamp} name={stamp.breweryName} size={180} />
        <Row justify="center" wrap>
          <Tag label={t('stamps.stampedOn', { date })} />
          <Tag tone="neutral" label={t('stamps.formerMember')} />
        </Row>
        <AppText variant="bodySmall" color="textMuted" align="center">
          {t('stamps.formerMemberMessage')}
        </AppText>
      </Column>
    </Sheet>
  );
}
