import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { Column } from '../common/Layout';

interface ResultLayoutProps extends PropsWithChildren {
  artwork: ReactNode;
  title: string;
  message: string;
}

export function ResultLayout({ artwork, title, message, children }: ResultLayoutProps) {
  useAnnouncement(title);
  return (
    <Column gap="lg" justify="center" style={styles.container}>
      <Column align="center">{artwork}</Column>
      <Column gap="sm">
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

/** Closes the result, and names the destination when that is the brewery's screen. */
export function CloseResultButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation(['checkIn', 'common']);
  const navigation = useNavigation();
  const [previousRouteName] = useState(() => navigation.getState()?.routes.slice(-2)[0].name);
  return (
    <Button
      label={t(previousRouteName === 'BreweryDetail' ? 'backToBrewery' : 'common:actions.done')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingTop: spacing.lg } });
