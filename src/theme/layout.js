import { StyleSheet } from 'react-native';

import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };

export const radius = { tag: 6, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, button: 52 };

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.sm },
  /** Rows of `gridCell`s, by default two in each. */
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridCell: { width: '50%', padding: spacing.xs },
  stack: { gap: spacing.sm },
  gutter: { paddingHorizontal: spacing.gutter },
  content: { padding: spacing.gutter, paddingTop: spacing.sm, gap: spacing.lg },
  /** The dashed outline of something that the player can add. */
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  minorAction: { flex: 2 },
  majorAction: { flex: 3 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
