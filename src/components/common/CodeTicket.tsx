import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';
import { useCopyText } from '../../hooks/useCopyText';
import { lightScheme } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { lightTheme, ThemeContext } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface CodeTicketProps {
  title: string;
  subtitle: string;
  code: string;
  /** Shown under the code, in the light theme. */
  children?: ReactNode;
}

const maxQrSize = 196;
const notchSize = 28;

/** A deal or pickup code for a `brand` screen. It is always white, so that scanners can read it. */
export function CodeTicket({ title, subtitle, code, children }: CodeTicketProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const qrSize = Math.min(maxQrSize, useWindowDimensions().height / 4);
  return (
    <ThemeContext value={lightTheme}>
      <Column style={styles.ticket}>
        <Column gap="xs" style={styles.section}>
          <AppText variant="heading" align="center">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textMuted" align="center">
            {subtitle}
          </AppText>
        </Column>
        <Row aria-hidden style={styles.perforation}>
          <View style={styles.notch} />
          <Column fill>
            <Svg width="100%" height={2}>
              <Line
                x1={0}
                x2="100%"
                y1={1}
                y2={1}
                stroke={lightScheme.border}
                strokeWidth={2}
                strokeDasharray="6 4"
              />
            </Svg>
          </Column>
          <View style={styles.notch} />
        </Row>
        <Column align="center" style={styles.section}>
          <View accessible role="img" aria-label={t('code.qr', { code })}>
            <QRCode
              value={code}
              size={qrSize}
              color={lightScheme.brandBackground}
              backgroundColor={lightScheme.white}
            />
          </View>
          <Row gap="none" justify="center" wrap>
            <AppText variant="code" testID="ticket-code-text">
              {`${code.slice(0, 3)} ${code.slice(3)}`}
            </AppText>
            <IconButton
              icon={Copy}
              label={t('code.copy')}
              color="primary"
              background="none"
              onPress={() => copyText(code)}
            />
          </Row>
          {children}
        </Column>
      </Column>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingVertical: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: lightScheme.white,
  },
  section: { paddingHorizontal: spacing.xl },
  perforation: { marginHorizontal: -notchSize / 2 },
  notch: {
    width: notchSize,
    height: notchSize,
    borderRadius: notchSize / 2,
    backgroundColor: lightScheme.brandBackground,
  },
});
