import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { Brewery, BreweryChanges } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useToast } from '../common/ToastProvider';
import {
  buildBreweryFormValues,
  toBreweryChanges,
  type BreweryFormValues,
} from './breweryFormValues';

/** The state of the admin's and the staff's brewery form. The screen closes after `saveBrewery`. */
export function useBreweryForm(
  brewery: Partial<Brewery>,
  saveBrewery: (changes: BreweryChanges, values: BreweryFormValues) => Promise<unknown>,
) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [initialValues] = useState(() => buildBreweryFormValues(brewery));
  const form = useForm({ defaultValues: initialValues });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async values => {
    await saveBrewery(toBreweryChanges(values, initialValues), values);
    showToast({ message: t('breweryForm.saved') });
    allowLeaving();
    navigation.goBack();
  });
  return { form, submission };
}
