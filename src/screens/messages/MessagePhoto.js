import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAuthorizedImageSource } from '../../hooks/useAuthorizedImageSource';
import { spacing } from '../../styles/tokens';

/** Fills its parent with a chat photo. It is cached in memory only, so it leaves with the app. */
export function MessagePhoto({ message, contentFit }) {
  const source = useAuthorizedImageSource(message.photo_url);
  const [status, setStatus] = useState('loading');

  return (
    <View style={styles.frame}>
      {status !== 'loaded' && <Icon name="image-outline" size={40} color="textMuted" />}
      {status === 'failed' && <AppText variant="caption">Photo could not be loaded</AppText>}
      <Image
        source={source}
        accessibilityLabel={`Photo from ${message.author_name}`}
        contentFit={contentFit}
        cachePolicy="memory"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={[StyleSheet.absoluteFill, status === 'failed' && styles.hidden]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  hidden: { opacity: 0 },
});
