import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { layoutStyles, Row } from './Layout';

/** A label and its value, for a `ListGroup`. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible gap="lg" align="flex-start" style={styles.row}>
      <AppText variant="bodySmall" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" align="right" style={layoutStyles.fill}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { maxWidth: '50%' },
});
