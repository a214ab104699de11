import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CatalogFormFrame } from '../../components/admin/CatalogFormFrame';
import { Banner } from '../../components/common/Banner';
import { buildDealFormValues, toDealInput } from '../../components/deals/dealFormValues';
import { BreweryField } from '../../components/form/BreweryField';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { PeriodFields } from '../../components/form/PeriodFields';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useCreateDealMutation,
  useSetDealArchivedMutation,
  useUpdateDealMutation,
} from '../../lib/api/generated/endpoints';
import { type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

export function AdminDealFormScreen({ route }: RouteProps<'AdminDealForm'>) {
  const { t } = useTranslation('deals');
  const [deal, setDeal] = useState(route.params?.deal);
  const [newDealId] = useState(useServices().createUuid);
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const [setDealArchived] = useSetDealArchivedMutation();
  const form = useForm({ defaultValues: buildDealFormValues(deal) });
  const { errors } = form.formState;

  const submission = useSaveAndClose(form, t('admin.saved'), values => {
    const body = toDealInput(values);
    return deal
      ? updateDeal({ id: deal.id, body }).unwrap()
      : createDeal({ body: { ...body, id: newDealId } }).unwrap();
  });

  return (
    <CatalogFormFrame
      title={t(deal ? 'admin.edit' : 'admin.create')}
      saveLabel={t('admin.save')}
      submission={submission}
      fieldError={errors.breweryId && t('admin.breweryRequired')}
      archiving={
        deal && {
          entityName: deal.title,
          isArchived: deal.archived,
          archiveMessage: t('admin.archiveMessage'),
          onChange: archived =>
            setDealArchived({ id: deal.id, body: { archived } }).unwrap().then(setDeal),
        }
      }
    >
      <Banner icon={Scale} message={t('admin.alcoholRule')} />
      <BreweryField
        form={form}
        name="breweryId"
        label={t('admin.brewery')}
        hint={t('admin.breweryHint')}
        onSelect={brewery => form.setValue('timeZone', brewery.timeZone)}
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
    </CatalogFormFrame>
  );
}
