import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';

/** A small sample file. Each of `columns` is a header followed by its values. */
export function ExampleTable({ columns }) {
  return (
    <Card title="For example">
      <Row justify="space-between" align="flex-start">
        {columns.map(([header, ...values]) => (
          <Stack key={header} gap="sm" style={styles.column}>
            <AppText variant="bodySmall" color="accent" numberOfLines={1}>
              {header}
            </AppText>
            {values.map((value, index) => (
              <AppText key={index} variant="bodySmall" numberOfLines={1} isTabular>
                {value}
              </AppText>
            ))}
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
});
