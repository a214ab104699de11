import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CodeDetails } from '../../lib/api/generated/endpoints';
import { defineStyles } from '../../styles/theme';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

export function ConfirmedNotice({ details }: { details: CodeDetails }) {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  useAnnouncement(t('confirmed'));
  return (
    <Surface role="status" padding="md" style={styles.notice}>
      <Row gap="md">
        <Icon icon={CircleCheck} size={40} color="success" />
        <Column gap="none" fill>
          <AppText variant="heading" color="success">
            {t('confirmed')}
          </AppText>
          <AppText variant="bodySmall">
            {t('confirmedFor', {
              title: joinDetails(details.title, details.prizeVariant),
              name: details.visitorName,
            })}
          </AppText>
        </Column>
      </Row>
    </Surface>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  notice: { borderColor: colors.success, backgroundColor: colors.successTint },
}));
