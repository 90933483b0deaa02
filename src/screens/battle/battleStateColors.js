import { colors } from '../../theme';

export const BATTLE_STATE_COLORS = {
  OPEN: colors.accent,
  STARTED: colors.venue,
  AWAITING_CONFIRM: colors.warning,
  COMPLETED: colors.accent,
  DISPUTED: colors.danger,
  CANCELLED: colors.foregroundTertiary,
  EXPIRED: colors.foregroundTertiary,
};
