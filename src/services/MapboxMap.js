import Mapbox, {
  Camera,
  CircleLayer,
  FillLayer,
  Images,
  LineLayer,
  MapView,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';

import { mapPinImages } from '../assets/artwork';
import { getPointPosition, toCoordinates } from '../lib/mapScene';
import { colors, layout, sizes } from '../theme';

const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const LABEL_LOCALE = { locale: 'zh-Hant' };
const CAMERA_ANIMATION_MS = 450;
const PIN_IMAGE_PIXELS = 132;
const MARKER_HITBOX = { width: sizes.touchTarget, height: sizes.touchTarget };
const HAS_ICON = ['has', 'icon'];
const HAS_NO_ICON = ['!', HAS_ICON];

const layerStyles = {
  areaFill: { fillColor: ['get', 'color'], fillOpacity: ['get', 'opacity'] },
  boundary: { lineColor: colors.accent, lineWidth: 1.5, lineDasharray: [3, 3] },
  disc: {
    circleRadius: ['/', ['get', 'size'], 2],
    circleColor: ['get', 'fillColor'],
    circleStrokeColor: ['get', 'color'],
    circleStrokeWidth: ['get', 'borderWidth'],
  },
  text: {
    textField: ['get', 'text'],
    textColor: ['get', 'color'],
    textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
    textSize: 12,
    textAllowOverlap: true,
  },
  pin: {
    iconImage: ['get', 'icon'],
    iconSize: ['/', ['get', 'size'], PIN_IMAGE_PIXELS],
    iconAllowOverlap: true,
  },
};

let isTelemetryDisabled = false;

/** Telemetry would send the player's position to Mapbox. On Android each call creates a map view. */
function disableTelemetry() {
  if (!isTelemetryDisabled) Mapbox.setTelemetryEnabled(false);
  isTelemetryDisabled = true;
}

function toCameraStop(camera) {
  return { centerCoordinate: toCoordinates(camera), zoomLevel: camera.zoom };
}

/** Draws a scene from `src/lib/mapScene.js`. A new `camera` object moves the map. */
function MapboxMap({ scene, camera, onZoomChange, onMarkerPress, onMapPress, onLoadError }) {
  const cameraRef = useRef(null);
  const hasLoadedRef = useRef(false);

  useEffect(() => disableTelemetry(), []);

  useEffect(() => {
    cameraRef.current?.setCamera({
      ...toCameraStop(camera),
      animationMode: 'easeTo',
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [camera]);

  // Mapbox also reports single tiles that fail; a map whose style has loaded stays usable.
  function handleLoadingError() {
    if (!hasLoadedRef.current) onLoadError();
  }

  return (
    <MapView
      style={layout.fill}
      styleURL={DARK_STYLE_URL}
      localizeLabels={LABEL_LOCALE}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ top: 8, left: 8 }}
      attributionPosition={{ top: 8, left: 96 }}
      // On Android, a form's scroll view would otherwise take over vertical pans.
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingStyle={() => {
        hasLoadedRef.current = true;
      }}
      onMapLoadingError={handleLoadingError}
      onMapIdle={({ properties }) => onZoomChange?.(properties.zoom)}
      onPress={(point) => onMapPress(getPointPosition(point))}
    >
      <Camera ref={cameraRef} defaultSettings={toCameraStop(camera)} />
      <Images images={mapPinImages} />
      <ShapeSource id="areas" shape={scene.areas}>
        <FillLayer id="area-fill" style={layerStyles.areaFill} />
        <LineLayer id="boundary" filter={['get', 'hasOutline']} style={layerStyles.boundary} />
      </ShapeSource>
      <ShapeSource id="annotations" shape={scene.annotations}>
        <CircleLayer id="annotation-disc" style={layerStyles.disc} />
        <SymbolLayer id="annotation-text" style={layerStyles.text} />
      </ShapeSource>
      <ShapeSource
        id="markers"
        shape={scene.markers}
        hitbox={MARKER_HITBOX}
        onPress={onMarkerPress && (({ features }) => onMarkerPress(features[0].properties.id))}
      >
        <CircleLayer id="marker-disc" filter={HAS_NO_ICON} style={layerStyles.disc} />
        <SymbolLayer id="marker-text" filter={HAS_NO_ICON} style={layerStyles.text} />
        <SymbolLayer id="marker-pin" filter={HAS_ICON} style={layerStyles.pin} />
      </ShapeSource>
    </MapView>
  );
}

/** Returns the map component, or null without `accessToken`. */
export function createMapboxMap(accessToken) {
  if (!accessToken) return null;
  Mapbox.setAccessToken(accessToken);
  return MapboxMap;
}
