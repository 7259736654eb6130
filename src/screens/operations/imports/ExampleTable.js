import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { spacing } from '../../../styles/tokens';

/** A small sample file. Each of `columns` is a header followed by its values. */
export function ExampleTable({ columns }) {
  return (
    <Card title="For example">
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
        {columns.map(([header, ...values]) => (
          <Stack key={header} gap="sm">
            <AppText variant="bodySmall" color="accent">
              {header}
            </AppText>
            {values.map((value, index) => (
              <AppText key={index} variant="bodySmall" isTabular>
                {value}
              </AppText>
            ))}
          </Stack>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
});
