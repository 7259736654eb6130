import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted square that holds an icon, or a short `text` such as a seat number. */
export function IconTile({ icon, text, tone = 'accent', size = sizes.touchTarget }) {
  const { color, tint } = tones[tone];
  const textColor = tone === 'neutral' ? colors.textPrimary : color;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
      ) : (
        <AppText maxFontSizeMultiplier={1.3} style={[styles.text, { color: textColor }]}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile, alignItems: 'center', justifyContent: 'center' },
  text: { fontSize: 18, fontWeight: '800' },
});
