import BadgeCheck from 'lucide-react-native/icons/badge-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FormFooter } from '../../components/form/FormFooter';
import { FormIntro } from '../../components/form/FormIntro';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import { useJoinStaffMutation } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function JoinStaffScreen() {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const breweriesById = useBreweriesById();
  const [joinStaff, { data: staffUser }] = useJoinStaffMutation();
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmit(form, body => joinStaff({ body }).unwrap(), {
    unknown_staff_code: 'code',
  });

  if (staffUser) {
    const name =
      breweriesById.get(staffUser.staffBreweryId ?? '')?.name ?? t('joinStaff.unnamedBrewery');
    return (
      <ScreenFrame
        title={t('joinStaff.title')}
        footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
      >
        <EmptyView
          icon={BadgeCheck}
          tone="success"
          title={t('joinStaff.joinedTitle')}
          message={t('joinStaff.joinedMessage', { name })}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t('joinStaff.title')}
      footer={<FormFooter submission={submission} label={t('joinStaff.submit')} />}
    >
      <FormIntro icon={KeyRound} title={t('joinStaff.heading')} message={t('joinStaff.message')} />
      <FormTextField
        form={form}
        name="code"
        label={t('staffCode.title')}
        hint={t('joinStaff.hint')}
        placeholder={t('joinStaff.placeholder')}
        constraints={constraints.StaffJoinRequest.code}
        onSubmitEditing={submission.submit}
        {...inputPresets.code}
      />
    </ScreenFrame>
  );
}
