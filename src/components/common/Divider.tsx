import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles(({ colors }) => ({
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
