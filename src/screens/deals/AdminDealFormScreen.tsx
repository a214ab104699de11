import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ArchiveToggleButton } from '../../components/admin/ArchiveToggleButton';
import { Banner } from '../../components/common/Banner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useToast } from '../../components/common/ToastProvider';
import { BreweryField } from '../../components/form/BreweryField';
import { FormFooter } from '../../components/form/FormFooter';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import {
  getTimeAfterDays,
  PeriodFields,
  toPeriod,
  toPeriodValues,
  type PeriodValues,
} from '../../components/form/PeriodFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useCreateDealMutation,
  useSetDealArchivedMutation,
  useUpdateDealMutation,
  type Deal,
} from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

type DealFormValues = PeriodValues &
  Record<'breweryId' | 'title' | 'terms' | 'perUserLimit', string>;

const defaultDurationDays = 30;

function toFormValues(deal: Deal | undefined): DealFormValues {
  const period: PeriodValues = deal
    ? toPeriodValues(deal, deal.timeZone)
    : {
        startsAt: getTimeAfterDays(0, 0),
        endsAt: getTimeAfterDays(defaultDurationDays, 23, 59),
        timeZone: 'America/Chicago',
      };
  const { breweryId = '', title = '', terms = '', perUserLimit = 1 } = deal ?? {};
  return { breweryId, title, terms, perUserLimit: String(perUserLimit), ...period };
}

export function AdminDealFormScreen({ route }: RouteProps<'AdminDealForm'>) {
  const { t } = useTranslation(['deals', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [deal, setDeal] = useState(route.params?.deal);
  const [newDealId] = useState(useServices().createUuid);
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const [setDealArchived] = useSetDealArchivedMutation();
  const form = useForm({ defaultValues: toFormValues(deal) });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(
    form,
    async ({ breweryId, title, terms, perUserLimit, ...period }) => {
      const body = {
        breweryId,
        title,
        terms,
        perUserLimit: Number(perUserLimit),
        ...toPeriod(period),
      };
      const request = deal
        ? updateDeal({ id: deal.id, body })
        : createDeal({ body: { ...body, id: newDealId } });
      await request.unwrap();
      showToast({ message: t('admin.saved') });
      allowLeaving();
      navigation.goBack();
    },
  );

  return (
    <ScreenFrame
      title={t(deal ? 'admin.edit' : 'admin.create')}
      leading="close"
      footer={<FormFooter submission={submission} label={t('admin.save')} />}
    >
      <Banner icon={Scale} message={t('admin.alcoholRule')} />
      <Controller
        control={form.control}
        name="breweryId"
        rules={{ required: t('common:validation.required') }}
        render={({ field, fieldState }) => (
          <BreweryField
            label={t('admin.brewery')}
            hint={t('admin.breweryHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={(breweryId, brewery) => {
              field.onChange(breweryId);
              if (brewery) {
                form.setValue('timeZone', brewery.timeZone);
              }
            }}
          />
        )}
      />
      <FormTextField
        form={form}
        name="title"
        label={t('admin.dealTitle')}
        placeholder={t('admin.titlePlaceholder')}
        constraints={constraints.DealInput.title}
        nextField="terms"
      />
      <FormTextField
        form={form}
        name="terms"
        label={t('admin.terms')}
        constraints={constraints.DealInput.terms}
        isOptional
        multiline
      />
      <FormProvider {...form}>
        <PeriodFields timeZone={form.watch('timeZone')} />
      </FormProvider>
      <FormTextField
        form={form}
        name="perUserLimit"
        label={t('admin.perUserLimit')}
        constraints={constraints.DealInput.perUserLimit}
        {...inputPresets.integer}
      />
      {deal && (
        <ArchiveToggleButton
          entityName={deal.title}
          isArchived={deal.archived}
          archiveMessage={t('admin.archiveMessage')}
          onChange={archived =>
            setDealArchived({ id: deal.id, body: { archived } }).unwrap().then(setDeal)
          }
        />
      )}
    </ScreenFrame>
  );
}
