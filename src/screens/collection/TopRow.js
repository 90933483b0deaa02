import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { GenerationTag } from '../../components/Tag';
import { TopImage } from '../../components/TopImage';
import { radius } from '../../theme';

export function TopRow({ top, ...rowProps }) {
  return (
    <ListRow
      leading={<TopImage top={top} style={styles.image} />}
      title={top.name}
      titleAccessory={<GenerationTag generation={top.generation} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: radius.control },
});
