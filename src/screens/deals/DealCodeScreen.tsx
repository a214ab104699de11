import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeTicket } from '../../components/common/CodeTicket';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { CodeCountdown } from '../../components/deals/CodeCountdown';
import { CodeOutcome } from '../../components/deals/CodeOutcome';
import { useCodeRequest } from '../../components/deals/useCodeRequest';
import { useCodeStatus } from '../../components/deals/useCodeStatus';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';
import { joinDetails } from '../../utils/text';

export function DealCodeScreen({ route }: RouteProps<'DealCode'>) {
  const { deal } = route.params;
  const { t } = useTranslation(['deals', 'common']);
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const [dealUse, setDealUse] = useState(route.params.dealUse);
  const [requestCode, isRequesting] = useCodeRequest(deal.id, setDealUse);
  const { status, remainingMs } = useCodeStatus(dealUse);

  useEffect(() => {
    if (status === 'confirmed') {
      haptics.playFeedback('success');
    }
  }, [haptics, status]);

  const footersByStatus = {
    issued: null,
    confirmed: <Button label={t('common:actions.done')} onPress={navigation.goBack} />,
    expired: (
      <Button label={t('code.renew')} icon={RotateCw} isBusy={isRequesting} onPress={requestCode} />
    ),
  };

  return (
    <ScreenFrame
      title={t(status === 'issued' ? 'code.title' : 'code.outcomeTitle')}
      leading="close"
      variant="brand"
      footer={footersByStatus[status]}
    >
      {status === 'issued' && (
        <>
          <OfflineBanner message={t('code.offline')} />
          <CodeTicket
            title={deal.title}
            subtitle={joinDetails(deal.brewery.name, deal.brewery.city)}
            code={dealUse.code}
          >
            <CodeCountdown dealUse={dealUse} remainingMs={remainingMs} />
          </CodeTicket>
          {deal.terms !== '' && (
            <AppText variant="bodySmall" align="center">
              {deal.terms}
            </AppText>
          )}
          <AppText variant="bodySmall" color="textMuted" align="center">
            {t('code.instructions', { count: deal.perUserLimit })}
          </AppText>
        </>
      )}
      {status === 'confirmed' && (
        <CodeOutcome
          deal={deal}
          icon={BadgeCheck}
          tone="primary"
          title={t('code.confirmed')}
          message={t('code.confirmedMessage')}
        />
      )}
      {status === 'expired' && (
        <CodeOutcome
          deal={deal}
          icon={TimerOff}
          tone="neutral"
          title={t('code.expired')}
          message={t('code.expiredMessage')}
        />
      )}
    </ScreenFrame>
  );
}
