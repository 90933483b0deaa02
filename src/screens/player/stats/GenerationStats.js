import { calculateWinPoints } from '@gatuo/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { generationImages } from '../../../assets/artwork';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FindBattleButton } from '../../../components/FindBattleButton';
import { GenerationFilter } from '../../../components/GenerationFilter';
import { getMainGeneration } from '../../../lib/getMainGeneration';
import { generationColors, layout } from '../../../theme';
import { StatsCard } from './StatsCard';
import { TrendCard } from './TrendCard';

function UnplayedGeneration({ generation, isOwn }) {
  const { t } = useTranslation();
  const color = generationColors[generation];
  return (
    <Card tintColor={color} bracketColor={color}>
      <EmptyState
        isInline
        image={generationImages[generation]}
        color={color}
        title={t('stats.unplayedTitle', { generation: t(`generations.${generation}`) })}
        message={t(isOwn ? 'stats.unplayedOwnMessage' : 'stats.unplayedOtherMessage', {
          points: calculateWinPoints(0),
        })}
      >
        {isOwn && <FindBattleButton />}
      </EmptyState>
    </Card>
  );
}

export function GenerationStats({ player, statsList, isOwn }) {
  const [selectedGeneration, setSelectedGeneration] = useState(null);
  const generation = selectedGeneration ?? getMainGeneration(player);
  const stats = statsList.find((entry) => entry.generation === generation);
  return (
    <View style={layout.stack}>
      <GenerationFilter value={generation} onChange={setSelectedGeneration} />
      <View style={[layout.gutter, layout.stack]}>
        {stats ? (
          <>
            <StatsCard stats={stats} />
            <TrendCard stats={stats} />
          </>
        ) : (
          <UnplayedGeneration generation={generation} isOwn={isOwn} />
        )}
      </View>
    </View>
  );
}
