import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '../../styles/colors';
import { Icon } from '../common/Icon';

const diameter = 26;

export const StampedMark = memo(() => {
  const { t } = useTranslation('brewery');
  return (
    <View role="img" aria-label={t('stamped')} style={styles.mark}>
      <Icon icon={Check} size={15} color="brandBackground" strokeWidth={3} />
    </View>
  );
});

const styles = StyleSheet.create({
  mark: {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.highlight,
  },
});
