import { getDistanceMeters } from '@gatuo/functions/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { IconLine } from '../../components/IconLine';
import { NoticeBar } from '../../components/NoticeBar';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatDistance } from '../../lib/formatDistance';
import { createMapScene, createPoint } from '../../lib/mapScene';
import { useServices } from '../../services/ServicesContext';
import { colors, radius } from '../../theme';

const STREET_ZOOM = 14;
const PIN_SIZE = 44;

function PinMap({ center, pinPosition, onPinChange, onLoadError }) {
  const { MapView } = useServices();
  const [camera] = useState({ ...center, zoom: STREET_ZOOM });
  const scene = useMemo(() => {
    const markers = pinPosition
      ? [createPoint(pinPosition, { id: 'pin', icon: 'venue', size: PIN_SIZE })]
      : [];
    return createMapScene({ center, markers });
  }, [center, pinPosition]);
  return (
    <View style={styles.map}>
      <MapView scene={scene} camera={camera} onMapPress={onPinChange} onLoadError={onLoadError} />
    </View>
  );
}

/** `value` is `{ source: 'GPS' | 'PIN', pinPosition }`. `center` is the last search's centre. */
export function PositionField({ center, value, onChange }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const { source, pinPosition } = value;
  const isMapAvailable = Boolean(MapView && center) && !hasMapFailed;

  function handleLoadError() {
    setHasMapFailed(true);
    onChange({ source: 'GPS', pinPosition: null });
  }

  function getNote() {
    if (source === 'GPS') return t('addVenue.gpsNote');
    if (!pinPosition) return t('addVenue.pinHint');
    return t('addVenue.pinNote', {
      distance: formatDistance(getDistanceMeters(center, pinPosition)),
    });
  }

  return (
    <>
      <NoticeBar isRounded icon="warning" message={t('addVenue.publicWarning')} />
      <Field label={t('addVenue.position')} note={getNote()}>
        {isMapAvailable ? (
          <SegmentedControl
            label={t('addVenue.position')}
            options={[
              { value: 'GPS', icon: 'recenter', label: t('addVenue.sources.GPS') },
              { value: 'PIN', icon: 'map', label: t('addVenue.sources.PIN') },
            ]}
            value={source}
            onChange={(selectedSource) => onChange({ source: selectedSource, pinPosition: null })}
          />
        ) : (
          <IconLine icon="map" color={colors.warning} text={t('addVenue.mapUnavailable')} />
        )}
        {source === 'PIN' && (
          <PinMap
            center={center}
            pinPosition={pinPosition}
            onPinChange={(position) => onChange({ source, pinPosition: position })}
            onLoadError={handleLoadError}
          />
        )}
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 240,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
