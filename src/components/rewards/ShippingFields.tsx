import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { constraints } from '../../lib/api/generated/constraints';
import { Column, Row } from '../common/Layout';
import { SectionHeading } from '../common/SectionHeading';
import { FormTextField } from '../form/FormTextField';
import { zipMask } from '../form/inputPresets';
import type { RedemptionFormValues } from './redemptionFormValues';

const zipPlusFourMask = [...zipMask, '-', /\d/, /\d/, /\d/, /\d/];

/**
 * Android reads `autoComplete` and iOS reads `textContentType`. The cross-platform `address-line1` and
 * `address-line2` are unusable: React Native maps them to Android's state and city hints.
 */
export function ShippingFields({ form }: { form: UseFormReturn<RedemptionFormValues> }) {
  const { t } = useTranslation('rewards');
  return (
    <>
      <SectionHeading title={t('address.heading')} />
      <FormTextField
        form={form}
        name="shippingName"
        label={t('address.name')}
        constraints={constraints.Redemption.shippingName}
        autoCapitalize="words"
        autoComplete="name"
        nextField="shippingAddress.line1"
      />
      <FormTextField
        form={form}
        name="shippingAddress.line1"
        label={t('address.line1')}
        constraints={constraints.ShippingAddress.line1}
        autoCapitalize="words"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        nextField="shippingAddress.line2"
      />
      <FormTextField
        form={form}
        name="shippingAddress.line2"
        label={t('address.line2')}
        isOptional
        constraints={constraints.ShippingAddress.line2}
        autoCapitalize="words"
        autoComplete={Platform.select({ android: 'postal-address-extended' } as const)}
        textContentType="streetAddressLine2"
        nextField="shippingAddress.city"
      />
      <FormTextField
        form={form}
        name="shippingAddress.city"
        label={t('address.city')}
        constraints={constraints.ShippingAddress.city}
        autoCapitalize="words"
        autoComplete={Platform.select({ android: 'postal-address-locality' } as const)}
        textContentType="addressCity"
        nextField="shippingAddress.state"
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField
            form={form}
            name="shippingAddress.state"
            label={t('address.state')}
            constraints={constraints.ShippingAddress.state}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete={Platform.select({ android: 'postal-address-region' } as const)}
            textContentType="addressState"
            nextField="shippingAddress.zip"
          />
        </Column>
        <Column fill>
          <FormTextField
            form={form}
            name="shippingAddress.zip"
            label={t('address.zip')}
            constraints={constraints.ShippingAddress.zip}
            mask={zipPlusFourMask}
            inputMode="numeric"
            autoComplete="postal-code"
          />
        </Column>
      </Row>
    </>
  );
}
