import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Caption, Text } from '../../components/Text';
import { formatDirection } from '../../lib/formatDistance';
import { DETAIL_SEPARATOR, joinDetails } from '../../lib/joinDetails';
import { colors, generationColors } from '../../theme';
import { NearbyItemIcon } from './NearbyItemIcon';
import {
  formatItemDistance,
  formatItemLabel,
  formatVenueStatus,
  hasOpenBattle,
} from './nearbyItems';

function ItemStatus({ item }) {
  const { t } = useTranslation();
  if (item.kind === 'VENUE') {
    const color = hasOpenBattle(item) ? colors.venue : colors.foregroundTertiary;
    return <Caption color={color}>{formatVenueStatus(item)}</Caption>;
  }
  if (item.generations.length === 0) return t('nearby.newPlayer');
  return item.generations.map((generation, generationIndex) => (
    <Caption key={generation} color={generationColors[generation]}>
      {generationIndex > 0 && '  '}
      {t(`generations.${generation}`)}
    </Caption>
  ));
}

export function NearbyRow({ item, onPress }) {
  const { t } = useTranslation();
  const generationNames = item.generations?.map((generation) => t(`generations.${generation}`));
  return (
    <ListRow
      label={joinDetails(formatItemLabel(item), ...(generationNames ?? []))}
      leading={<NearbyItemIcon item={item} />}
      title={item.kind === 'PLAYER' ? item.nickname : item.name}
      subtitle={
        <>
          <ItemStatus item={item} />
          {DETAIL_SEPARATOR}
          {formatDirection(item.bearingDegrees)}
        </>
      }
      trailing={<Text variant="label">{formatItemDistance(item)}</Text>}
      onPress={() => onPress(item)}
    />
  );
}
