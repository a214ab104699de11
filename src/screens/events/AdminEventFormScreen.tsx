import { useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ArchiveToggleButton } from '../../components/admin/ArchiveToggleButton';
import { Banner } from '../../components/common/Banner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useToast } from '../../components/common/ToastProvider';
import {
  getBlankEventValues,
  toEventFormValues,
  toEventInput,
} from '../../components/events/eventFormValues';
import { EventVenueFields } from '../../components/events/EventVenueFields';
import { FormFooter } from '../../components/form/FormFooter';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { PeriodFields } from '../../components/form/PeriodFields';
import { PhotoUploadField } from '../../components/form/PhotoUploadField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useCreateEventMutation,
  useSetEventArchivedMutation,
  useUpdateEventMutation,
} from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

export function AdminEventFormScreen({ route }: RouteProps<'AdminEventForm'>) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [event, setEvent] = useState(route.params?.event);
  const [newEventId] = useState(useServices().createUuid);
  const [isUploading, setIsUploading] = useState(false);
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [setEventArchived] = useSetEventArchivedMutation();
  const form = useForm({ defaultValues: event ? toEventFormValues(event) : getBlankEventValues() });
  const { isDirty, errors } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  // These fields take no focus, so their errors can be scrolled out of view.
  const pickerError = errors.position?.message ?? errors.endsAt?.message;

  const submission = useFormSubmit(form, async values => {
    const body = toEventInput(values);
    const request = event
      ? updateEvent({ id: event.id, body })
      : createEvent({ body: { ...body, id: newEventId } });
    await request.unwrap();
    showToast({ message: t('admin.saved') });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScreenFrame
      title={t(event ? 'admin.edit' : 'admin.create')}
      leading="close"
      footer={
        <>
          {pickerError !== undefined && <Banner message={pickerError} />}
          <FormFooter submission={submission} label={t('admin.save')} isDisabled={isUploading} />
        </>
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
      <Controller
        control={form.control}
        name="photoUrl"
        render={({ field, fieldState }) => (
          <PhotoUploadField
            label={t('common:photo.label')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
            onUploadingChange={setIsUploading}
          />
        )}
      />
      {event && (
        <ArchiveToggleButton
          entityName={event.title}
          isArchived={event.archived}
          archiveMessage={t('admin.archiveMessage')}
          onChange={archived =>
            setEventArchived({ id: event.id, body: { archived } }).unwrap().then(setEvent)
          }
        />
      )}
    </ScreenFrame>
  );
}
