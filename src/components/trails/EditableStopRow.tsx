import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Beer from 'lucide-react-native/icons/beer';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { TrailStop } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { minTouchTarget, spacing } from '../../styles/metrics';
import { ActionSheet } from '../common/ActionSheet';
import { Icon } from '../common/Icon';
import { RemoveStopButton, StopRow } from './StopRow';

interface EditableStopRowProps {
  stops: TrailStop[];
  index: number;
  isTouching: SharedValue<boolean>;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}

/** A cell of a `ReorderableList`. It also moves through its menu and by screen-reader actions. */
export function EditableStopRow({
  stops,
  index,
  isTouching,
  onMove,
  onRemove,
}: EditableStopRowProps) {
  const { t } = useTranslation('trails');
  const navigation = useAppNavigation();
  const { openDirections } = useExternalLinks();
  const dragCell = useReorderableDrag();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const stop = stops[index];

  // A press can reach JavaScript after its touch has ended. The list would never end that drag.
  function startDrag() {
    if (isTouching.get()) {
      dragCell();
    }
  }

  const moveActions = [
    { name: 'moveUp', label: t('stop.moveUp'), icon: ArrowUp, toIndex: index - 1 },
    { name: 'moveDown', label: t('stop.moveDown'), icon: ArrowDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < stops.length)
    .map(action => ({ ...action, onPress: () => onMove(index, action.toIndex) }));
  const viewAction = {
    label: t('stop.view'),
    icon: Beer,
    onPress: () => navigation.push('BreweryDetail', { breweryId: stop.breweryId }),
  };
  const menuActions = [
    { label: t('stop.directions'), icon: Navigation, onPress: () => openDirections(stop) },
    ...(stop.isFormerMember ? [] : [viewAction]),
    ...moveActions,
  ];

  return (
    <View style={styles.cell}>
      <StopRow
        stops={stops}
        index={index}
        buttonProps={{
          testID: 'trail-stop-button',
          onPress: () => setIsMenuOpen(true),
          onLongPress: startDrag,
          accessibilityActions: moveActions.map(({ name, label }) => ({ name, label })),
          onAccessibilityAction: ({ nativeEvent }) =>
            moveActions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
        }}
      >
        <RemoveStopButton stop={stop} onPress={() => onRemove(index)} />
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          onPressIn={startDrag}
          style={styles.handle}
          testID="trail-drag-handle"
        >
          <Icon icon={GripVertical} color="textMuted" />
        </Pressable>
      </StopRow>
      {isMenuOpen && (
        <ActionSheet title={stop.name} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
  handle: {
    width: minTouchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
