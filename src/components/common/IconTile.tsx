import { toTint } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Motif } from '../artwork/Motif';
import { pickById } from '../artwork/pickById';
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
export function IconTile({ id, icon: Glyph, photoUrl, size = 60 }: IconTileProps) {
  const { stampColors } = useTheme();
  const color = pickById(id, 'color', stampColors);
  const glyphProps = { size: size / 2, color, strokeWidth: 1.75 };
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
      fallback={Glyph ? <Glyph {...glyphProps} /> : <Motif breweryId={id} {...glyphProps} />}
    />
  );
}
