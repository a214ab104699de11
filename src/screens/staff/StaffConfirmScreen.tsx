import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { ErrorView } from '../../components/common/ErrorView';
import { layoutStyles, Row } from '../../components/common/Layout';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { CodeEntry } from '../../components/staff/CodeEntry';
import { CodeRefusal, isCodeRefusal } from '../../components/staff/CodeRefusal';
import { ConfirmedNotice } from '../../components/staff/ConfirmedNotice';
import { CounterActivity } from '../../components/staff/CounterActivity';
import { useCodeCheck, type CodeCheck } from '../../components/staff/useCodeCheck';
import { ValidCodeSummary } from '../../components/staff/ValidCodeSummary';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { isOutcomeUnknown } from '../../lib/api/apiError';
import { api } from '../../lib/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';

export function StaffConfirmScreen() {
  const { t } = useTranslation('staff');
  const dispatch = useAppDispatch();
  const { role, staffBreweryId = '' } = useCurrentUser();
  const brewery = useBreweriesById().get(staffBreweryId);
  const check = useCodeCheck();

  if (role !== 'staff') {
    return (
      <ScreenFrame title={t('title')}>
        <EmptyView icon={Lock} title={t('notStaff.title')} message={t('notStaff.message')} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t('title')}
      onRefresh={() => dispatch(api.util.invalidateTags(['confirmations']))}
      footer={(check.details || isCodeRefusal(check.error)) && <CheckActions check={check} />}
    >
      <OfflineBanner message={t('offline')} />
      {brewery && (
        <AppText variant="bodySmall" color="textMuted">
          {t('counterOf')} <AppText variant="label">{brewery.name}</AppText>
        </AppText>
      )}
      {check.confirmedDetails && !check.error && (
        <ConfirmedNotice details={check.confirmedDetails} />
      )}
      <CodeEntry check={check} />
      <CheckResult check={check} />
    </ScreenFrame>
  );
}

function CheckResult({ check }: { check: CodeCheck }) {
  const repeatLookup = () => check.changeCode(check.code);
  if (check.isLookingUp) {
    return <Skeleton heroHeight={240} rowCount={0} />;
  }
  if (isCodeRefusal(check.error)) {
    return <CodeRefusal refusal={check.error} />;
  }
  if (check.details) {
    return <ValidCodeSummary details={check.details} onExpire={repeatLookup} />;
  }
  return check.error ? (
    <ErrorView error={check.error} onRetry={repeatLookup} />
  ) : (
    <CounterActivity />
  );
}

function CheckActions({ check }: { check: CodeCheck }) {
  const { t } = useTranslation(['staff', 'common']);
  const { error } = check;
  if (isCodeRefusal(error)) {
    return <Button label={t('nextCode')} onPress={() => check.changeCode('')} />;
  }
  return (
    <>
      {error && (
        <Banner
          tone="danger"
          message={isOutcomeUnknown(error) ? t('outcomeUnknown') : error.message}
        />
      )}
      <Row wrap>
        <Button
          label={t('common:actions.cancel')}
          variant="outline"
          isDisabled={check.isConfirming}
          onPress={() => check.changeCode('')}
        />
        <Button
          label={t(error ? 'common:actions.retry' : 'confirm')}
          icon={error ? RotateCw : Check}
          isBusy={check.isConfirming}
          onPress={check.confirmCode}
          style={layoutStyles.grow}
        />
      </Row>
    </>
  );
}
