import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppNavigation } from '../../navigation/appNavigation';
import { usePendingCheckInCount } from '../../offline/usePendingCheckInCount';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sessionThunks';
import { useConfirm } from '../common/ConfirmProvider';
import { ListRow } from '../common/ListRow';
import { ListSection } from './ListSection';

export function AccountSection() {
  const { t } = useTranslation(['profile', 'account']);
  const { navigate } = useAppNavigation();
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirm();
  const pendingCheckInCount = usePendingCheckInCount();

  const [requestSignOut] = useAsyncAction(async () => {
    const shouldSignOut =
      pendingCheckInCount === 0 ||
      (await askConfirmation({
        title: t('signOut.title', { count: pendingCheckInCount }),
        message: t('signOut.message'),
        confirmLabel: t('signOut.confirm'),
        cancelLabel: t('signOut.cancel'),
        isDestructive: true,
      }));
    if (shouldSignOut) {
      await dispatch(signOut());
    }
  });

  return (
    <ListSection title={t('account')}>
      <ListRow
        icon={KeyRound}
        title={t('account:changePassword.title')}
        onPress={() => navigate('ChangePassword')}
      />
      <ListRow icon={LogOut} title={t('signOut.label')} trailing={null} onPress={requestSignOut} />
      <ListRow
        icon={Trash}
        title={t('account:deletion.title')}
        isDestructive
        onPress={() => navigate('DeleteAccount')}
      />
    </ListSection>
  );
}
