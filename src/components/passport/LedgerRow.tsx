import Award from 'lucide-react-native/icons/award';
import Gift from 'lucide-react-native/icons/gift';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Stamp from 'lucide-react-native/icons/stamp';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { StatusIcon } from './StatusIcon';

const iconsByReason = {
  stamp: Stamp,
  badge: Award,
  referral: UserPlus,
  redeem: Gift,
  refund: Undo2,
  adjust: SlidersHorizontal,
};

/** Its wording suits both the owner of the points and an admin. */
export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation('passport');
  const isCredit = entry.delta > 0;
  const reason = t(`ledger.reasons.${entry.reason}`);
  const subject = entry.subjectName ?? entry.note;
  return (
    <Surface accessible padding="md">
      <Row gap="md">
        <StatusIcon icon={iconsByReason[entry.reason]} tone={isCredit ? 'points' : 'primary'} />
        <Column gap="xxs" fill>
          <AppText variant="label">{subject ?? reason}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(subject && reason, formatDate(entry.createdAt))}
          </AppText>
        </Column>
        <AppText variant="subheading" color={isCredit ? 'pointsText' : 'text'}>
          {t(isCredit ? 'ledger.credit' : 'ledger.debit', { points: Math.abs(entry.delta) })}
        </AppText>
      </Row>
    </Surface>
  );
}
