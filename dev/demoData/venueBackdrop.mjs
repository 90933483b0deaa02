// Each function returns SVG elements for a 1200x800 scene. `scene` is `{ palette, getBetween }`.

const HORIZON_Y = 410;

const repeatElement = (count, drawElement) =>
  Array.from({ length: count }, (_, index) => drawElement(index)).join('');

export function drawSky({ getBetween }) {
  const moonX = getBetween(250, 950);
  const stars = repeatElement(
    70,
    () => `<circle cx="${getBetween(0, 1200)}" cy="${getBetween(0, 280)}"
      r="${getBetween(0.6, 1.8)}" fill="#FFF" opacity="${getBetween(0.3, 0.9)}"/>`,
  );
  return `<rect width="1200" height="${HORIZON_Y}" fill="url(#sky)"/>${stars}
    <circle cx="${moonX}" cy="120" r="130" fill="url(#lampGlow)" opacity=".5"/>
    <circle cx="${moonX}" cy="120" r="30" fill="#FFF6DF"/>`;
}

function drawBuilding({ palette, getBetween }, x) {
  const columnCount = Math.floor(getBetween(3, 6));
  const rowCount = Math.floor(getBetween(3, 10));
  const width = columnCount * 14 + 8;
  const y = HORIZON_Y - rowCount * 18 - 14;
  const color = ['#FFD98A', palette.primary, palette.secondary][Math.floor(getBetween(0, 3))];
  const windows = repeatElement(
    columnCount * rowCount,
    (index) => `<rect x="${x + 8 + (index % columnCount) * 14}"
      y="${y + 12 + Math.floor(index / columnCount) * 18}" width="6" height="9"
      fill="${color}" opacity="${getBetween(0, 1) ** 3}"/>`,
  );
  return `<rect x="${x}" y="${y}" width="${width}" height="${HORIZON_Y - y}" fill="#0D1029"/>
    <path d="M${x} ${y}h${width}" stroke="${color}" stroke-width="2" opacity=".7"/>${windows}`;
}

export function drawSkyline(scene) {
  const { palette, getBetween } = scene;
  const towerX = getBetween(280, 920);
  const distantBuildings = repeatElement(24, (index) => {
    const y = getBetween(190, 320);
    return `<rect x="${index * 52}" y="${y}" width="46" height="${HORIZON_Y - y}"/>`;
  });
  const towerTiers = repeatElement(
    8,
    (index) => `<path d="M${towerX - 26} ${135 + index * 30}h52l-6 30h-40z" fill="#151A40"/>
      <path d="M${towerX - 26} ${135 + index * 30}h52" stroke="${palette.primary}" stroke-width="3"/>`,
  );
  return `<g fill="#191A48" opacity=".55">${distantBuildings}</g>
    <path d="M${towerX} 60l3 50h8v25h13v275h-48v-275h13v-25h8z" fill="#151A40"/>${towerTiers}
    ${repeatElement(17, (index) => drawBuilding(scene, index * 74 - getBetween(0, 20)))}`;
}

function drawPavement({ palette }, topY) {
  const radialLines = repeatElement(
    25,
    (index) => `M${index * 70 - 240} ${topY}L${index * 240 - 2280} 800`,
  );
  const crossLines = repeatElement(8, (index) => `M0 ${topY + index ** 2 * 7}h1200`);
  return `<rect y="${topY}" width="1200" height="${800 - topY}" fill="url(#ground)"/>
    <path d="${radialLines}${crossLines}" stroke="${palette.primary}" stroke-width="1.5" opacity=".16"/>`;
}

function drawTree({ getBetween }, x, size) {
  const crown = repeatElement(
    9,
    () => `<circle cx="${x + getBetween(-0.6, 0.6) * size}" cy="${450 - getBetween(1, 1.9) * size}"
      r="${getBetween(0.35, 0.55) * size}" fill="url(#foliage)"/>`,
  );
  return `<path d="M${x} 460v${-size}" stroke="#06121A" stroke-width="${size / 7}"/>${crown}`;
}

function drawPark(scene) {
  const trees = [
    [20, 135],
    [215, 85],
    [380, 48],
    [830, 52],
    [990, 90],
    [1185, 140],
  ];
  return `${drawPavement(scene, HORIZON_Y)}
    <path d="M0 410H1200V560Q600 380 0 560z" fill="#0A2F35"/>
    ${trees.map(([x, size]) => drawTree(scene, x, size)).join('')}`;
}

function drawRiverside(scene) {
  const { palette, getBetween } = scene;
  const ripples = repeatElement(
    130,
    (index) => `<path d="M${getBetween(-40, 1200)} ${getBetween(414, 510)}h${getBetween(15, 70)}"
      stroke="${['#FFD98A', palette.primary, palette.secondary][index % 3]}" stroke-width="2"
      opacity="${getBetween(0.15, 0.7)}"/>`,
  );
  const arches = repeatElement(3, (index) => `M${index * 400} 388q200 -190 400 0`);
  const hangers = repeatElement(30, (index) => {
    const fraction = (index % 10) / 10;
    return `M${index * 40} 388v${-380 * fraction * (1 - fraction)}`;
  });
  return `<rect y="${HORIZON_Y}" width="1200" height="110" fill="#111B4A"/>${ripples}
    <g fill="none" stroke="${palette.secondary}">
      <path d="${hangers}" opacity=".6"/><path d="${arches}" stroke-width="16" opacity=".2"/>
      <path d="${arches}M0 388h1200" stroke-width="5"/>
    </g>${drawPavement(scene, 515)}
    <path d="M0 478h1200M0 496h1200${repeatElement(21, (index) => `M${index * 60} 478v38`)}"
      stroke="#070918" stroke-width="5"/>`;
}

function drawPlaza(scene) {
  const bulbs = repeatElement(17, (index) => {
    const fraction = (index + 1) / 18;
    const position = `cx="${130 + 940 * fraction}" cy="${250 + 280 * fraction * (1 - fraction)}"`;
    return `<circle ${position} r="28" fill="url(#lampGlow)"/><circle ${position} r="5" fill="#FFF3CF"/>`;
  });
  return `${drawPavement(scene, HORIZON_Y)}
    <path d="M130 246Q600 386 1070 246" fill="none" stroke="#05060F" stroke-width="2"/>${bulbs}`;
}

export const DRAW_FUNCTIONS_BY_SETTING = {
  PARK: drawPark,
  RIVERSIDE: drawRiverside,
  PLAZA: drawPlaza,
};

export function drawLamp(x) {
  return `<ellipse cx="${x}" cy="590" rx="190" ry="50" fill="url(#lampGlow)" opacity=".5"/>
    <path d="M${x} 590V240" stroke="#060814" stroke-width="8"/>
    <path d="M${x} 592v-44" stroke="#060814" stroke-width="18"/>
    <circle cx="${x}" cy="230" r="120" fill="url(#lampGlow)"/>
    <circle cx="${x}" cy="230" r="17" fill="#FFF3CF"/>`;
}
