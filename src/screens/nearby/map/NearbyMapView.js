import { getDistanceMeters } from '@gatuo/functions/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { VenueMarker } from '../../../components/VenueMarker';
import { createFittedCamera, getPointPosition } from '../../../lib/mapScene';
import { useServices } from '../../../services/ServicesContext';
import { layout, spacing } from '../../../theme';
import { AddVenueButton } from '../AddVenueButton';
import { MapUnavailable } from './MapUnavailable';
import { createClusterIndex, createNearbyScene, expandCluster } from './nearbyScene';
import { SelectionCard } from './SelectionCard';

const REFIT_DISTANCE_METERS = 1000;

export function NearbyMapView({ items, center, size, onOpenItem, onOpenGroup }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const [camera, setCamera] = useState(() => createFittedCamera(center, size));
  const [exactZoom, setExactZoom] = useState(camera.zoom);
  const zoom = Math.floor(exactZoom);
  const [selectedKey, setSelectedKey] = useState(null);

  // The first centre can be from the cache, and from another city.
  const [fittedCenter, setFittedCenter] = useState(center);
  if (getDistanceMeters(fittedCenter, center) > REFIT_DISTANCE_METERS) {
    setFittedCenter(center);
    setCamera(createFittedCamera(center, size));
  }

  const allItems = useMemo(() => [...items.players, ...items.venues], [items]);
  const clusterIndex = useMemo(() => createClusterIndex(allItems), [allItems]);
  const scene = useMemo(
    () => createNearbyScene({ center, clusterIndex, zoom, selectedKey }),
    [center, clusterIndex, zoom, selectedKey],
  );
  const selectedItem = allItems.find((item) => item.key === selectedKey);

  function handleMarkerPress(markerId) {
    const marker = scene.markers.features.find(({ properties }) => properties.id === markerId);
    if (!marker) return;
    if (marker.properties.clusterId === undefined) {
      setSelectedKey(markerId);
      // Centred, so that its card does not cover it.
      setCamera({ ...getPointPosition(marker), zoom: exactZoom });
      return;
    }
    const expansion = expandCluster(clusterIndex, marker);
    if (expansion.camera) setCamera(expansion.camera);
    else onOpenGroup(expansion.items);
  }

  if (!MapView) return <MapUnavailable />;
  if (hasFailed) return <MapUnavailable onRetry={() => setHasFailed(false)} />;
  return (
    <View role="group" aria-label={t('nearbyMap.label')} style={styles.map}>
      <MapView
        scene={scene}
        camera={camera}
        onZoomChange={setExactZoom}
        onMarkerPress={handleMarkerPress}
        onMapPress={() => setSelectedKey(null)}
        onLoadError={() => setHasFailed(true)}
      />
      <View style={styles.controls}>
        <View style={styles.buttons}>
          {!selectedItem && <AddVenueButton />}
          <IconButton
            variant="outlined"
            icon="recenter"
            label={t('nearbyMap.recenter')}
            onPress={() => setCamera(createFittedCamera(center, size))}
          />
        </View>
        {allItems.length === 0 && (
          <Card>
            <ListRow
              leading={<VenueMarker />}
              title={t('nearby.emptyAreaTitle')}
              subtitle={t('nearby.emptyAreaMessage')}
            />
          </Card>
        )}
        {selectedItem && <SelectionCard item={selectedItem} onPress={onOpenItem} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: spacing.xs },
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { ...layout.row, alignSelf: 'flex-end' },
});
