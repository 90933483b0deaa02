import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

// React Native keeps all of Yoga's deviations from CSS.
const config = Yoga.Config.create();
config.setErrata(Errata.All);

/** Returns the member of `enumeration` for a CSS keyword: "flex-start" gives FlexStart. */
function getMember(enumeration, keyword) {
  const name = Object.keys(enumeration).find(
    (key) => key.toLowerCase() === keyword.replaceAll('-', ''),
  );
  return enumeration[name];
}

/** Returns points, a percentage, or undefined for a keyword such as "auto". */
function parseLength(value) {
  // react-native-web writes the basis of `flex: 1`, which is 0 points on a phone, as "0%".
  if (value.endsWith('px') || value === '0%') return parseFloat(value);
  return value.endsWith('%') ? value : undefined;
}

function createEdgeSetters(side) {
  const edge = getMember(Edge, side);
  return {
    [side]: (node, value) => node.setPosition(edge, parseLength(value)),
    [`margin-${side}`]: (node, value) => node.setMargin(edge, parseLength(value) ?? 'auto'),
    [`padding-${side}`]: (node, value) => node.setPadding(edge, parseLength(value)),
    [`border-${side}-width`]: (node, value) => node.setBorder(edge, parseLength(value)),
  };
}

const STYLE_SETTERS = {
  'flex-direction': (node, value) => node.setFlexDirection(getMember(FlexDirection, value)),
  'flex-wrap': (node, value) => node.setFlexWrap(getMember(Wrap, value)),
  'flex-grow': (node, value) => node.setFlexGrow(Number(value)),
  'flex-shrink': (node, value) => node.setFlexShrink(Number(value)),
  'flex-basis': (node, value) => node.setFlexBasis(parseLength(value)),
  'justify-content': (node, value) =>
    node.setJustifyContent(getMember(Justify, value) ?? Justify.FlexStart),
  'align-items': (node, value) => node.setAlignItems(getMember(Align, value) ?? Align.Stretch),
  'align-self': (node, value) => node.setAlignSelf(getMember(Align, value)),
  'row-gap': (node, value) => node.setGap(Gutter.Row, parseLength(value)),
  'column-gap': (node, value) => node.setGap(Gutter.Column, parseLength(value)),
  width: (node, value) => node.setWidth(parseLength(value)),
  height: (node, value) => node.setHeight(parseLength(value)),
  'min-width': (node, value) => node.setMinWidth(parseLength(value)),
  'min-height': (node, value) => node.setMinHeight(parseLength(value)),
  'max-width': (node, value) => node.setMaxWidth(parseLength(value)),
  'max-height': (node, value) => node.setMaxHeight(parseLength(value)),
  'aspect-ratio': (node, value) => node.setAspectRatio(parseFloat(value)),
  position: (node, value) => value === 'absolute' && node.setPositionType(PositionType.Absolute),
  overflow: (node, value) => value.includes('auto') && node.setOverflow(Overflow.Scroll),
  ...Object.assign({}, ...['top', 'right', 'bottom', 'left'].map(createEdgeSetters)),
};

export const STYLE_PROPERTY_NAMES = Object.keys(STYLE_SETTERS);

/** At the browser's width the browser's height is exact; at another, lines wrap at any character. */
function measureText({ text, size }, availableWidth, widthMode) {
  if (widthMode === MeasureMode.Undefined || text.width <= availableWidth + 1) return text;
  if (Math.abs(availableWidth - size.width) <= 1) return size;
  const lineCount = Math.ceil(text.width / Math.max(availableWidth, 1));
  const height = text.lineHeight * Math.min(lineCount, text.maxLineCount ?? lineCount);
  return { width: availableWidth, height };
}

/** Returns the Yoga tree of `view`, a result of `readLayoutTree`. */
export function createYogaNode(view) {
  const node = Yoga.Node.create(config);
  for (const [name, setStyle] of Object.entries(STYLE_SETTERS)) setStyle(node, view.style[name]);
  if (view.text) {
    node.setMeasureFunc((width, widthMode) => measureText(view, width, widthMode));
  } else if (view.children) {
    view.children.forEach((child, index) => node.insertChild(createYogaNode(child), index));
  } else {
    // An input, an image or an SVG keeps the browser's size.
    node.setWidth(view.size.width);
    node.setHeight(view.size.height);
  }
  return node;
}
