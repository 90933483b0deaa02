import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { GenerationTag } from '../../components/Tag';
import { Caption, Text } from '../../components/Text';
import { joinDetails } from '../../lib/joinDetails';
import { colors, layout, spacing } from '../../theme';

/** A battle in a list. It opens the room of `battleId`. */
export function BattleCard({ battleId, generation, title, status, statusColor, leading, details }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      label={joinDetails(title, t(`generations.${generation}`), status, details)}
      onPress={() => navigation.push('Battle', { battleId })}
      style={styles.card}
    >
      <View style={layout.row}>
        <GenerationTag generation={generation} />
        <Text variant="label" numberOfLines={1} style={layout.fill}>
          {title}
        </Text>
        <Text variant="caption" color={statusColor} align="right" style={styles.status}>
          {status}
        </Text>
      </View>
      <View style={layout.row}>
        {leading}
        <Caption numberOfLines={2} style={layout.fill}>
          {details}
        </Caption>
        <Icon name="forward" size={16} color={colors.foregroundTertiary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  status: { flexShrink: 1, fontWeight: '700' },
});
