import { createYogaNode, STYLE_PROPERTY_NAMES } from './createYogaNode.js';
import { readLayoutTree } from './readLayoutTree.js';

const TOLERANCE_POINTS = 4;

const formatSize = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;

/** Reports only the outermost view that differs, since its descendants follow from it. */
function compareSizes(view, node) {
  const phoneSize = node.getComputedLayout();
  const isDifferent = ['width', 'height'].some(
    (dimension) => Math.abs(phoneSize[dimension] - view.size[dimension]) > TOLERANCE_POINTS,
  );
  if (isDifferent) {
    return [`"${view.label}": browser ${formatSize(view.size)}, phone ${formatSize(phoneSize)}`];
  }
  return (view.children ?? []).flatMap((child, index) => compareSizes(child, node.getChild(index)));
}

/** Lays out the page again with Yoga, as a phone does, and describes each view that changes size. */
export async function findLayoutDifferences(page) {
  const tree = await page.evaluate(readLayoutTree, STYLE_PROPERTY_NAMES);
  const rootNode = createYogaNode(tree);
  rootNode.calculateLayout(tree.size.width, tree.size.height);
  const differences = compareSizes(tree, rootNode);
  rootNode.freeRecursive();
  return differences;
}
