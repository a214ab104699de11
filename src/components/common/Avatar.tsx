import { toTint } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { pickById } from '../artwork/pickById';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

interface AvatarProps {
  name: string;
  url?: string;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, url, size = 40 }: AvatarProps) {
  const { stampColors } = useTheme();
  const color = pickById(name, 'color', stampColors);
  return (
    <RemoteImage
      url={url}
      size="small"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: toTint(color) }}
      fallback={
        <AppText
          variant="bodyStrong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </AppText>
      }
    />
  );
}
