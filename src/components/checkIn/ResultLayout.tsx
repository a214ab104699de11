import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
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

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingTop: spacing.lg } });
