import { Text } from '../../../components/Text';
import { colors } from '../../../theme';

export function RoomMessage({ title, message }) {
  return (
    <>
      <Text variant="subtitle" align="center">
        {title}
      </Text>
      <Text color={colors.foregroundSecondary} align="center">
        {message}
      </Text>
    </>
  );
}
