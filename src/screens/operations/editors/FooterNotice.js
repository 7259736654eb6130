import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '../../../components/Notice';

/** A Notice of bounded height for a pinned footer, where a long one would hide the content. */
export function FooterNotice(noticeProps) {
  return (
    <ScrollView tabIndex={0} style={styles.scroller}>
      <Notice {...noticeProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { maxHeight: 136 },
});
