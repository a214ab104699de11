import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

export const catalogThumbnailSize = 52;

interface CatalogRowProps {
  /** Decorative artwork of `catalogThumbnailSize`. */
  thumbnail: ReactNode;
  title: string;
  description: string;
  onPress(): void;
  /** Tags, shown under the description. */
  children?: ReactNode;
}

/** A row of a `CatalogFrame`. */
export function CatalogRow({ thumbnail, title, description, onPress, children }: CatalogRowProps) {
  return (
    <Surface padding="md" onPress={onPress}>
      <Row gap="md">
        <View aria-hidden>{thumbnail}</View>
        <Column gap="xs" fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
          {children ? (
            <Row gap="xs" wrap>
              {children}
            </Row>
          ) : null}
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Surface>
  );
}
