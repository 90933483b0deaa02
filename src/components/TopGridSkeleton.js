import { View } from 'react-native';

import { layout } from '../theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

const COLUMN_COUNTS_BY_ROW = [3, 2, 2];

export function TopGridSkeleton() {
  return (
    <Skeleton style={layout.content}>
      {COLUMN_COUNTS_BY_ROW.map((columnCount, rowIndex) => (
        <View key={rowIndex} style={layout.columns}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <SkeletonBlock key={columnIndex} height={176} style={layout.fill} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
