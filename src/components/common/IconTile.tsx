import { toTint } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { pickById } from '../artwork/pickById';
import { getMotif } from '../artwork/motifs';
import type { IconComponent } from './Icon';
import { RemoteImage } from './RemoteImage';

interface IconTileProps {
  /** Selects the color and the default icon, which match the stamp of a brewery with this ID. */
  id: string;
  icon?: IconComponent;
  photoUrl?: string;
  size?: number;
}

/** The thumbnail of a list row. */
export function IconTile({ id, icon, photoUrl, size = 60 }: IconTileProps) {
  const { stampColors } = useTheme();
  const color = pickById(id, 'color', stampColors);
  const Glyph = icon ?? getMotif(id);
  return (
    <RemoteImage
      url={photoUrl}
      size="small"
      style={{
        width: size,
        height: size,
        borderRadius: radii.input,
        backgroundColor: toTint(color),
      }}
      fallback={<Glyph size={size / 2} color={color} strokeWidth={1.75} />}
    />
  );
}
