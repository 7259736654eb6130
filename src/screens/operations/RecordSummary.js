import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useHasLargeText } from '../../components/useHasLargeText';

/**
 * The first row of a record's card. `tile` holds IconTile's props and `status` those of Pill, which
 * moves below a long `label`. Under large text, a tile with only an icon is left out.
 */
export function RecordSummary({ tile, label, labelColor, caption, status, trailing }) {
  const isTileHidden = useHasLargeText() && Boolean(tile.icon);
  return (
    <Row>
      {!isTileHidden && <IconTile {...tile} />}
      <Stack fill gap={2}>
        <Row wrap gap="xs" justify="space-between">
          <AppText color={labelColor} numberOfLines={3} style={styles.label}>
            {label}
          </AppText>
          {status && <Pill {...status} />}
        </Row>
        <AppText variant="caption">{caption}</AppText>
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
});
