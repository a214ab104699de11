import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { User } from '../../lib/api/generated/endpoints';
import type { LocalPhoto } from '../../services/fileServices';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { PhotoSourceButtons } from '../form/PhotoSourceButtons';
import { AvatarRing } from './AvatarRing';

export type AvatarChange = LocalPhoto | 'unchanged' | 'removed';

interface AvatarPickerProps {
  user: User;
  value: AvatarChange;
  onChange(change: AvatarChange): void;
}

const avatarSize = 104;

export function AvatarPicker({ user, value, onChange }: AvatarPickerProps) {
  const { t } = useTranslation();
  const savedUrl = value === 'unchanged' ? user.avatarUrl : undefined;
  const isNewPhoto = typeof value === 'object';
  return (
    <Column>
      <Column gap="xs" align="center">
        <AvatarRing avatarSize={avatarSize}>
          {isNewPhoto ? (
            <Image source={{ uri: value.uri }} style={styles.photo} />
          ) : (
            <Avatar name={user.displayName} url={savedUrl} size={avatarSize} />
          )}
        </AvatarRing>
        {(isNewPhoto || savedUrl !== undefined) && (
          <Button
            label={t('photo.remove')}
            variant="text"
            size="small"
            onPress={() => onChange('removed')}
          />
        )}
      </Column>
      <PhotoSourceButtons onPhoto={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: avatarSize, height: avatarSize, borderRadius: avatarSize / 2 },
});
