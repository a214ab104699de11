import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useToast } from '../../components/common/ToastProvider';
import { AlertPermissionBanner } from '../../components/notifications/AlertPermissionBanner';
import { notificationIcons } from '../../components/notifications/notificationKinds';
import { toApiError } from '../../lib/api/apiError';
import { constraints } from '../../lib/api/generated/constraints';
import { useGetPushSettingsQuery, type NotificationKind } from '../../lib/api/generated/endpoints';
import { setPushEnabled } from '../../lib/api/notifications';
import { useAppDispatch } from '../../store/hooks';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const query = useGetPushSettingsQuery();

  function changeSetting(kind: NotificationKind, isEnabled: boolean) {
    dispatch(setPushEnabled(kind, isEnabled)).catch(error =>
      showToast({ message: toApiError(error).message, isError: true }),
    );
  }

  return (
    <ScreenFrame title={t('settings.title')}>
      <OfflineBanner />
      <AlertPermissionBanner />
      <QueryBoundary query={query}>
        {({ mutedKinds }) => (
          <>
            <ListGroup>
              {constraints.NotificationKind.enum.map(kind => (
                <SwitchRow
                  key={kind}
                  icon={notificationIcons[kind]}
                  title={t(`kinds.${kind}.title`)}
                  description={t(`kinds.${kind}.description`)}
                  value={!mutedKinds.includes(kind)}
                  onChange={isEnabled => changeSetting(kind, isEnabled)}
                />
              ))}
            </ListGroup>
            <AppText variant="caption" color="textMuted">
              {t('settings.footnote')}
            </AppText>
          </>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
