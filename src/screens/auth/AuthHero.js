import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { gradients, radii, spacing } from '../../styles/tokens';

/** A Screen `contentStyle` for the screens that open with an AuthHero and have no header. */
export const heroContentStyle = {
  justifyContent: 'center',
  width: '100%',
  maxWidth: 460,
  alignSelf: 'center',
  padding: spacing.xxl,
};

export function AuthHero({ icon, title, message }) {
  return (
    <Stack gap="xs" style={styles.hero}>
      <LinearGradient
        colors={gradients.accent}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.mark}
      >
        <Icon name={icon} size={40} color="onAccent" />
      </LinearGradient>
      <AppText role="heading" variant="hero">
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary">
        {message}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.lg },
  mark: {
    width: 76,
    height: 76,
    marginBottom: spacing.lg,
    borderRadius: radii.resultCard,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
