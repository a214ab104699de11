import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';
import { FieldFrame } from '../form/FieldFrame';
import { PickerButton } from '../form/PickerButton';
import { LocalityPickerSheet } from './LocalityPickerSheet';
import {
  corridorWidthsMiles,
  tripEndpointNames,
  type TripEndpointName,
  type TripPlan,
} from './useTripPlan';

interface TripFormProps {
  plan: TripPlan;
  /** The endpoint whose picker is open. */
  editedEndpoint: TripEndpointName | undefined;
  onEditEndpoint(name: TripEndpointName | undefined): void;
}

export function TripForm({ plan, editedEndpoint, onEditEndpoint }: TripFormProps) {
  const { t } = useTranslation('discover');
  const { deviceEndpoint } = plan;
  return (
    <>
      <Row wrap align="flex-start">
        {tripEndpointNames.map(name => (
          <View key={name} style={styles.endpoint}>
            <FieldFrame label={t(`trip.${name}`)}>
              <PickerButton
                label={t(`trip.${name}`)}
                valueText={plan[name]?.name ?? t('locality.label')}
                isPlaceholder={!plan[name]}
                onPress={() => onEditEndpoint(name)}
              />
            </FieldFrame>
          </View>
        ))}
      </Row>
      <FieldFrame label={t('trip.width')} hint={t('trip.widthHint')}>
        <SegmentedControl
          options={corridorWidthsMiles.map(count => ({
            value: String(count),
            label: t('trip.miles', { count }),
          }))}
          value={String(plan.widthMiles)}
          onChange={value => plan.setWidthMiles(Number(value))}
        />
      </FieldFrame>
      {editedEndpoint && (
        <LocalityPickerSheet
          title={t(`trip.${editedEndpoint}`)}
          deviceOption={
            deviceEndpoint && {
              label: deviceEndpoint.name,
              onSelect: () => plan.setEndpoint(editedEndpoint, deviceEndpoint),
            }
          }
          onSelect={locality => plan.setEndpoint(editedEndpoint, locality)}
          onClose={() => onEditEndpoint(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ endpoint: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } });
