import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import type { Brewery, BreweryChanges } from '../../lib/api/generated/endpoints';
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
  const [initialValues] = useState(() => buildBreweryFormValues(brewery));
  const form = useForm({ defaultValues: initialValues });

  const submission = useSaveAndClose(form, t('breweryForm.saved'), values =>
    saveBrewery(toBreweryChanges(values, initialValues), values),
  );
  return { form, submission };
}
