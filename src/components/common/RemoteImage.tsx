import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface RemoteImageProps {
  url: string | undefined;
  /** Lists use `small`. */
  size: 'small' | 'full';
  /** Shown without a URL, while the image loads and when it fails to load. */
  fallback: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** A decorative image from the API's media. */
export function RemoteImage({ url, size, fallback, style }: RemoteImageProps) {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View aria-hidden style={[styles.container, style]}>
      {fallback}
      {url && url !== failedUrl ? (
        <Image
          key={url}
          source={{ uri: `${url}?size=${size}` }}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
