import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CatalogFormFrame } from '../../components/admin/CatalogFormFrame';
import { RegionFields } from '../../components/admin/RegionFields';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import {
  getBlankEventValues,
  toEventFormValues,
  toEventInput,
} from '../../components/events/eventFormValues';
import { EventVenueFields } from '../../components/events/EventVenueFields';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { PeriodFields } from '../../components/form/PeriodFields';
import { PhotoUploadField } from '../../components/form/PhotoUploadField';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useCreateEventMutation,
  useSetEventArchivedMutation,
  useUpdateEventMutation,
} from '../../lib/api/generated/endpoints';
import { type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

export function AdminEventFormScreen({ route }: RouteProps<'AdminEventForm'>) {
  const { t } = useTranslation(['events', 'common']);
  const [event, setEvent] = useState(route.params?.event);
  const [newEventId] = useState(useServices().createUuid);
  const [isUploading, setIsUploading] = useState(false);
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [setEventArchived] = useSetEventArchivedMutation();
  const form = useForm({ defaultValues: event ? toEventFormValues(event) : getBlankEventValues() });
  const { errors } = form.formState;

  const submission = useSaveAndClose(form, t('admin.saved'), values => {
    const body = toEventInput(values);
    return event
      ? updateEvent({ id: event.id, body }).unwrap()
      : createEvent({ body: { ...body, id: newEventId } }).unwrap();
  });

  return (
    <CatalogFormFrame
      title={t(event ? 'admin.edit' : 'admin.create')}
      saveLabel={t('admin.save')}
      submission={submission}
      isUploading={isUploading}
      fieldError={errors.position?.message ?? errors.endsAt?.message}
      archiving={
        event && {
          entityName: event.title,
          isArchived: event.archived,
          archiveMessage: t('admin.archiveMessage'),
          onChange: archived =>
            setEventArchived({ id: event.id, body: { archived } }).unwrap().then(setEvent),
        }
      }
    >
      <SegmentedControl
        options={[
          { value: 'brewery', label: t('kinds.brewery') },
          { value: 'festival', label: t('kinds.festival') },
        ]}
        value={form.watch('kind')}
        onChange={kind => form.setValue('kind', kind, { shouldDirty: true })}
      />
      <FormTextField
        form={form}
        name="title"
        label={t('admin.eventTitle')}
        constraints={constraints.EventInput.title}
      />
      <EventVenueFields form={form} />
      <FormProvider {...form}>
        <RegionFields derivableFields={['region']} />
        <PeriodFields timeZone={form.watch('timeZone')} />
      </FormProvider>
      <FormTextField
        form={form}
        name="description"
        label={t('admin.description')}
        constraints={constraints.EventInput.description}
        isOptional
        multiline
      />
      <FormTextField
        form={form}
        name="ticketUrl"
        label={t('admin.ticketUrl')}
        constraints={constraints.WebUrl}
        isOptional
        {...inputPresets.url}
      />
      <PhotoUploadField
        form={form}
        name="photoUrl"
        label={t('common:photo.label')}
        onUploadingChange={setIsUploading}
      />
    </CatalogFormFrame>
  );
}
