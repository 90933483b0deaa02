import { ScrollView, StyleSheet } from 'react-native';

import { layout, spacing } from '../../../theme';

export function RoomBody({ children }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm },
});
