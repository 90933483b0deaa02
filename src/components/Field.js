import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, layout } from '../theme';
import { Caption, Text } from './Text';

/** Lays out a form control with its label, a trailing `note`, and its hint or error. */
export function Field({ label, note, isNoteInvalid = false, hint, errorMessage, children }) {
  useAnnouncement(errorMessage);
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <Text variant="control" color={colors.foregroundSecondary} style={layout.fill}>
          {label}
        </Text>
        {note && (
          <Caption color={isNoteInvalid ? colors.danger : colors.foregroundTertiary}>
            {note}
          </Caption>
        )}
      </View>
      {children}
      {errorMessage && (
        <Caption role="alert" color={colors.danger}>
          {errorMessage}
        </Caption>
      )}
      {!errorMessage && hint && <Caption>{hint}</Caption>}
    </View>
  );
}
