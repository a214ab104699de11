import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles/metrics';
import { defineStyles } from '../../styles/theme';
import { EmptyView } from './EmptyView';

interface CrashBoundaryProps extends PropsWithChildren {
  onError(error: unknown): void;
}

/** Restarting remounts the navigation and keeps the store, so nothing is lost. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashView onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashView({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hideSplashScreen } = useServices();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyView
        icon={LifeBuoy}
        tone="points"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
