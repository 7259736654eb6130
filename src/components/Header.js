import { StyleSheet } from 'react-native';

import { colors, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';

function getTitleVariant({ eyebrow, onBack }) {
  if (eyebrow) return 'hero';
  return onBack ? 'heading' : 'title';
}

/** With an `eyebrow` it is a home header: a section label over a hero title, and no divider. */
export function Header({ title, caption, eyebrow, actions, onBack }) {
  return (
    <Row gap="xs" style={[styles.header, onBack && styles.withBack, !eyebrow && styles.divided]}>
      {onBack && <IconButton icon="arrow-back" label="Back" color="textPrimary" onPress={onBack} />}
      <Stack fill gap={0}>
        {eyebrow ? (
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </AppText>
        ) : null}
        {title ? (
          <AppText
            role="heading"
            variant={getTitleVariant({ eyebrow, onBack })}
            numberOfLines={eyebrow ? 1 : 2}
            adjustsFontSizeToFit={Boolean(eyebrow)}
          >
            {title}
          </AppText>
        ) : null}
        {caption ? (
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {caption}
          </AppText>
        ) : null}
      </Stack>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 72, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  withBack: { paddingLeft: spacing.xs },
  divided: { borderBottomWidth: 1, borderColor: colors.divider },
});
