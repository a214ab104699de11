import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Button, type ButtonProps } from '../common/Button';

/** Closes the result, and names the destination when that is the brewery's screen. */
export function CloseResultButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation(['checkIn', 'common']);
  const navigation = useAppNavigation();
  const [previousRouteName] = useState(() => navigation.getState().routes.slice(-2)[0].name);
  return (
    <Button
      label={t(previousRouteName === 'BreweryDetail' ? 'backToBrewery' : 'common:actions.done')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
