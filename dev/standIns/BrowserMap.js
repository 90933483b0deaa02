import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';

import { mapPinImages } from '../../src/assets/artwork';
import { getMetersPerPoint, getPointPosition } from '../../src/lib/mapScene';
import { colors, createTint, fontFamily, generationColors } from '../../src/theme';

const METERS_PER_DEGREE = 111_195;
const SKETCH_PATHS = [
  {
    d: 'M-5200-9000C-4000-4000-5900-1500-4600 1200S-300 4300 900 7000 6000 9000 9000 12000',
    width: 700,
    color: createTint(generationColors.X, 0.13),
  },
  {
    d: 'M-12000-3600H12000M-12000-500H12000M-12000 2600H12000M-1300-12000V12000M1700-12000V12000M4500-12000V12000',
    width: 110,
    color: colors.surfaceRaised,
  },
];

function createProjection(view) {
  const pointsPerLatDegree = METERS_PER_DEGREE / getMetersPerPoint(view);
  const pointsPerLngDegree = pointsPerLatDegree * Math.cos((view.lat * Math.PI) / 180);
  return {
    project: ({ lat, lng }) => [
      (lng - view.lng) * pointsPerLngDegree,
      (view.lat - lat) * pointsPerLatDegree,
    ],
    unproject: (x, y) => ({
      lat: view.lat - y / pointsPerLatDegree,
      lng: view.lng + x / pointsPerLngDegree,
    }),
  };
}

/** Invented streets, in metres around the origin. */
function StreetSketch({ origin, scale }) {
  return (
    <g transform={`translate(${origin}) scale(${scale}) rotate(3)`} fill="none">
      <pattern id="streets" width="620" height="780" patternUnits="userSpaceOnUse">
        <path d="M0 780V0H620" stroke={colors.surfaceRaised} strokeOpacity="0.6" strokeWidth="50" />
      </pattern>
      <rect x="-30000" y="-30000" width="60000" height="60000" fill="url(#streets)" />
      {SKETCH_PATHS.map(({ d, width, color }) => (
        <path key={d} d={d} stroke={color} strokeWidth={width} />
      ))}
    </g>
  );
}

function PointFeature({ properties, point, onPress }) {
  const { id, label, size, icon, text, color, fillColor, borderWidth } = properties;
  const pressProps = onPress && {
    role: 'button',
    'aria-label': label,
    onClick: (event) => {
      event.stopPropagation();
      onPress(id);
    },
  };
  return (
    <g transform={`translate(${point})`} {...pressProps}>
      {icon ? (
        <image
          href={Asset.fromModule(mapPinImages[icon]).uri}
          x={-size / 2}
          y={-size / 2}
          width={size}
        />
      ) : (
        <>
          <circle
            r={(size + borderWidth) / 2}
            fill={fillColor}
            stroke={color}
            strokeWidth={borderWidth}
          />
          <text y="4.5" fill={color} textAnchor="middle" style={{ font: `700 12px ${fontFamily}` }}>
            {text}
          </text>
        </>
      )}
    </g>
  );
}

/** Stands in for Mapbox: draws the same scene over a sketch. Drag pans and the wheel zooms. */
export function BrowserMap({
  scene,
  camera,
  onZoomChange,
  onMarkerPress,
  onMapPress,
  onLoadError,
}) {
  const [movement, setMovement] = useState(null);
  const view = movement?.camera === camera ? movement.view : camera;
  const { project, unproject } = createProjection(view);
  const moveView = (changes) => setMovement({ camera, view: { ...view, ...changes } });
  const [sketchOrigin] = useState(camera);

  useEffect(() => {
    onZoomChange?.(view.zoom);
    if (sessionStorage.map === 'failing') onLoadError();
  });

  function handleClick({ clientX, clientY, currentTarget }) {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    onMapPress(unproject(clientX - x - width / 2, clientY - y - height / 2));
  }

  function renderPoints({ features }, onPress) {
    return features.map((feature, featureIndex) => (
      <PointFeature
        key={featureIndex}
        properties={feature.properties}
        point={project(getPointPosition(feature))}
        onPress={onPress}
      />
    ));
  }

  return (
    <svg
      data-testid="map"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        background: createTint(colors.surfaceRaised, 0.25),
        userSelect: 'none',
      }}
      onClick={handleClick}
      onMouseMove={({ buttons, movementX, movementY }) =>
        buttons && moveView(unproject(-movementX, -movementY))
      }
      onWheel={({ deltaY }) => moveView({ zoom: view.zoom - deltaY / 400 })}
    >
      <svg x="50%" y="50%" overflow="visible">
        <StreetSketch origin={project(sketchOrigin)} scale={1 / getMetersPerPoint(view)} />
        {scene.areas.features.map(({ geometry, properties }, areaIndex) => (
          <polygon
            key={areaIndex}
            points={geometry.coordinates[0].map(([lng, lat]) => project({ lat, lng })).join(' ')}
            fill={properties.color}
            fillOpacity={properties.opacity}
            stroke={properties.hasOutline ? properties.color : 'none'}
            strokeWidth="1.5"
            strokeDasharray="4.5"
          />
        ))}
        {renderPoints(scene.annotations)}
        {renderPoints(scene.markers, onMarkerPress)}
      </svg>
    </svg>
  );
}
