import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ArchiveToggleButton } from '../../components/admin/ArchiveToggleButton';
import { BadgeFields, type BadgeFormValues } from '../../components/admin/BadgeFields';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useToast } from '../../components/common/ToastProvider';
import { FormFooter } from '../../components/form/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  useCreateBadgeMutation,
  useListAdminBadgesQuery,
  useUpdateBadgeMutation,
} from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

/** Opens only from the badge list, which has loaded the badge. */
export function AdminBadgeFormScreen({ route }: RouteProps<'AdminBadgeForm'>) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const badge = useListAdminBadgesQuery().data?.items.find(
    ({ id }) => id === route.params?.badgeId,
  );
  const [newBadgeId] = useState(useServices().createUuid);
  const [isUploading, setIsUploading] = useState(false);
  const [createBadge] = useCreateBadgeMutation();
  const [updateBadge] = useUpdateBadgeMutation();
  const form = useForm<BadgeFormValues>({
    defaultValues: {
      name: badge?.name ?? '',
      threshold: String(badge?.threshold ?? ''),
      description: badge?.description ?? '',
      iconUrl: badge?.iconUrl ?? '',
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async values => {
    const body = { ...values, threshold: Number(values.threshold) };
    if (badge) {
      await updateBadge({ id: badge.id, body }).unwrap();
    } else {
      await createBadge({ body: { ...body, id: newBadgeId } }).unwrap();
    }
    showToast({ message: t('badgeForm.saved') });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScreenFrame
      title={t(badge ? 'badgeForm.editTitle' : 'badges.create')}
      leading="close"
      footer={
        <FormFooter submission={submission} label={t('badgeForm.save')} isDisabled={isUploading} />
      }
    >
      <BadgeFields form={form} onUploadingChange={setIsUploading} />
      {badge && (
        <ArchiveToggleButton
          entityName={badge.name}
          isArchived={badge.archived}
          archiveMessage={t('badgeForm.archiveMessage')}
          onChange={archived => updateBadge({ id: badge.id, body: { archived } }).unwrap()}
        />
      )}
    </ScreenFrame>
  );
}
