import PackageX from 'lucide-react-native/icons/package-x';
import Stamp from 'lucide-react-native/icons/stamp';
import UserX from 'lucide-react-native/icons/user-x';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useToast } from '../../components/common/ToastProvider';
import { FormFooter } from '../../components/form/FormFooter';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { AccountDeletion } from '../../lib/api/generated/endpoints';
import { deleteAccount } from '../../store/deleteAccount';
import { useAppDispatch } from '../../store/hooks';

const consequences = [
  { key: 'passport', icon: Stamp },
  { key: 'personalData', icon: UserX },
  { key: 'orders', icon: PackageX },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation(['account', 'auth']);
  const dispatch = useAppDispatch();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const user = useCurrentUser();
  const form = useForm<AccountDeletion>({ defaultValues: { password: '' } });

  async function confirmDeletion({ password }: AccountDeletion) {
    const isConfirmed = await askConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email: user.email }),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteAccount(user.id, password));
      showToast({ message: t('deletion.done') });
    }
  }

  const submission = useFormSubmit(form, confirmDeletion, { wrong_password: 'password' });
  return (
    <ScreenFrame
      title={t('deletion.title')}
      footer={<FormFooter submission={submission} label={t('deletion.submit')} variant="danger" />}
    >
      <Banner message={t('deletion.warning')} />
      <ListGroup>
        {consequences.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`deletion.${key}.title`)}
            description={t(`deletion.${key}.description`)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textMuted">
        {t('deletion.retention')}
      </AppText>
      <FormTextField
        form={form}
        name="password"
        label={t('auth:password')}
        hint={t('deletion.passwordHint')}
        onSubmitEditing={submission.submit}
        {...inputPresets.currentPassword}
      />
    </ScreenFrame>
  );
}
