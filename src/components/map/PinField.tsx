import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import type { Position } from '../../utils/distance';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layoutStyles, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { FieldFrame, useFieldStyles, type FieldProps } from '../form/FieldFrame';
import { formatCoordinates } from './coordinates';
import { PinEditorSheet } from './PinEditorSheet';
import { getPinBounds, PinPositionMap, type PinContext } from './PinPositionMap';
import { useStableBounds } from './useStableBounds';

interface PinFieldProps extends FieldProps, PinContext {
  value: Position | undefined;
  onChange(position: Position): void;
}

/** A form field for a position: a map preview that opens an editor. */
export function PinField({
  value,
  onChange,
  radiusMeters,
  extraPins,
  initialCenter,
  ...fieldProps
}: PinFieldProps) {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isEditing, setIsEditing] = useState(false);
  const context = { radiusMeters, extraPins, initialCenter };
  const focusBounds = useStableBounds(getPinBounds(value, context));
  const valueText = value ? formatCoordinates(value) : t('pin.unset');

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={t('common:fieldValue', { label: fieldProps.label, value: valueText })}
        onPress={() => setIsEditing(true)}
        style={[styles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        <View aria-hidden style={styles.preview}>
          <PinPositionMap position={value} context={context} focusBounds={focusBounds} />
        </View>
        <Row style={styles.summary}>
          <Icon icon={MapPinIcon} size={18} color="textMuted" />
          <AppText color={value ? 'text' : 'textMuted'} style={layoutStyles.fill}>
            {valueText}
          </AppText>
          <AppText variant="buttonSmall" color="primary">
            {t(value ? 'pin.move' : 'pin.set')}
          </AppText>
        </Row>
      </Touchable>
      {isEditing && (
        <PinEditorSheet
          title={fieldProps.label}
          initialPosition={value}
          context={context}
          onConfirm={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  preview: { height: 168, pointerEvents: 'none' },
  summary: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
