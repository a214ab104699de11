import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BadgeFields, type BadgeFormValues } from '../../components/admin/BadgeFields';
import { CatalogFormFrame } from '../../components/admin/CatalogFormFrame';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import {
  useCreateBadgeMutation,
  useListAdminBadgesQuery,
  useUpdateBadgeMutation,
} from '../../lib/api/generated/endpoints';
import { type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

/** `badgeId` comes only from the badge list, so that badge is in the cache. */
export function AdminBadgeFormScreen({ route }: RouteProps<'AdminBadgeForm'>) {
  const { t } = useTranslation('admin');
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

  const submission = useSaveAndClose(form, t('badgeForm.saved'), values => {
    const body = { ...values, threshold: Number(values.threshold) };
    return badge
      ? updateBadge({ id: badge.id, body }).unwrap()
      : createBadge({ body: { ...body, id: newBadgeId } }).unwrap();
  });

  return (
    <CatalogFormFrame
      title={t(badge ? 'badgeForm.editTitle' : 'badges.create')}
      saveLabel={t('badgeForm.save')}
      submission={submission}
      isUploading={isUploading}
      archiving={
        badge && {
          entityName: badge.name,
          isArchived: badge.archived,
          archiveMessage: t('badgeForm.archiveMessage'),
          onChange: archived => updateBadge({ id: badge.id, body: { archived } }).unwrap(),
        }
      }
    >
      <BadgeFields form={form} onUploadingChange={setIsUploading} />
    </CatalogFormFrame>
  );
}
