import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseIfOpen } from '../../hooks/useCloseIfOpen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import { useUpdateUserMutation, type User } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';
import { BreweryField } from '../form/BreweryField';
import { FormFooter } from '../form/FormFooter';

export function RoleSheet({ user, onClose }: { user: User; onClose(): void }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOwnAccount = useCurrentUser().id === user.id;
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({
    defaultValues: { role: user.role, staffBreweryId: user.staffBreweryId ?? '' },
  });
  const closeIfOpen = useCloseIfOpen(onClose);
  const role = form.watch('role');

  const submission = useFormSubmit(form, async ({ staffBreweryId }) => {
    await updateUser({
      id: user.id,
      body: role === 'staff' ? { role, staffBreweryId } : { role },
    }).unwrap();
    showToast({ message: t('person.roleSaved') });
    closeIfOpen();
    if (isOwnAccount && role !== 'admin') {
      navigation.popTo('Tabs', { screen: 'Profile' });
    }
  });

  return (
    <Sheet
      title={t('person.role')}
      onClose={onClose}
      footer={<FormFooter submission={submission} label={t('person.saveRole')} />}
    >
      <SegmentedControl
        options={constraints.Role.enum.map(value => ({ value, label: t(`roles.${value}`) }))}
        value={role}
        onChange={value => form.setValue('role', value)}
      />
      <AppText variant="bodySmall" color="textMuted">
        {t(`roleHints.${role}`)}
      </AppText>
      {role === 'staff' && (
        <BreweryField form={form} name="staffBreweryId" label={t('person.brewery')} />
      )}
    </Sheet>
  );
}
