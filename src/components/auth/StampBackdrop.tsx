import { StyleSheet, View } from 'react-native';
import { StampArtwork } from '../artwork/StampArtwork';

/** Two faint stamps at the edges of a brand surface. */
export function StampBackdrop({ stampSize }: { stampSize: number }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.leftStamp}>
        <StampArtwork
          breweryId="west-texas"
          name="Big Bend Country"
          city="Marfa"
          size={stampSize}
        />
      </View>
      <View style={styles.rightStamp}>
        <StampArtwork breweryId="gulf-coast" name="Bayou City" city="Houston" size={stampSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.18, overflow: 'hidden', pointerEvents: 'none' },
  leftStamp: { position: 'absolute', top: '3%', left: '-10%' },
  rightStamp: { position: 'absolute', top: '9%', right: '-13%' },
});
