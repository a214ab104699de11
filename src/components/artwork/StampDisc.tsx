import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors } from '../../styles/colors';
import { lightTheme, ThemeContext } from '../../styles/theme';
import { StampArtwork } from './StampArtwork';

/** A stamp on a light disc, for dark backgrounds. */
export function StampDisc({ size, ...stampProps }: ComponentProps<typeof StampArtwork>) {
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}>
      <ThemeContext value={lightTheme}>
        <StampArtwork {...stampProps} size={size * 0.87} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: fixedColors.cream },
});
