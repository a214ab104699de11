import { Switch } from 'react-native';
import { useTheme } from '../../styles/theme';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description: string;
  icon?: IconComponent;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, description, icon, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      description={description}
      icon={icon}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.white}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}
