import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TagIcon from 'lucide-react-native/icons/tag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppNavigation } from '../../navigation/appNavigation';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';

const viewNames = ['list', 'map'] as const;
export type ViewName = (typeof viewNames)[number];

/** Below these widths the segmented control would wrap the header, so one button replaces it. */
const minWindowWidths = { visitor: 360, staff: 410 };

interface DiscoverActionsProps {
  view: ViewName;
  onViewChange(view: ViewName): void;
}

export const DiscoverActions = memo(({ view, onViewChange }: DiscoverActionsProps) => {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const isStaff = useCurrentUser().role === 'staff';
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < minWindowWidths[isStaff ? 'staff' : 'visitor'];
  const otherView = view === 'list' ? 'map' : 'list';
  return (
    <>
      {isNarrow || isLargeText ? (
        <IconButton
          icon={otherView === 'map' ? MapIcon : List}
          label={t(`views.${otherView}`)}
          color="primary"
          background="primaryTint"
          onPress={() => onViewChange(otherView)}
        />
      ) : (
        <SegmentedControl
          options={viewNames.map(value => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={onViewChange}
        />
      )}
      <IconButton
        icon={TagIcon}
        label={t('deals')}
        color="pointsText"
        background="pointsTint"
        onPress={() => navigation.navigate('Deals')}
      />
      {isStaff && (
        <IconButton
          icon={ScanLine}
          label={t('confirmCode')}
          color="onPrimary"
          background="primary"
          onPress={() => navigation.navigate('StaffConfirm')}
        />
      )}
    </>
  );
});
