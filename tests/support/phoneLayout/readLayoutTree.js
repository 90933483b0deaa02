/**
 * Runs in the page. Returns the visible views as `{ style, size, label, text?, children }`, where
 * `style` has the specified values, such as "auto" and "50%", and `size` is the browser's result.
 */
export function readLayoutTree(propertyNames) {
  // react-native-web gives every Text a `dir` attribute.
  const isText = (element) => element.matches('[dir]:not(input, textarea)');
  const isFlexContainer = (element) => getComputedStyle(element).display === 'flex';

  function readStyle(element) {
    const styleMap = element.computedStyleMap();
    // The specified width of a border is 3px even when it has no style and is not drawn.
    const readValue = (name) =>
      name.startsWith('border') ? getComputedStyle(element)[name] : String(styleMap.get(name));
    return Object.fromEntries(propertyNames.map((name) => [name, readValue(name)]));
  }

  function readText(element) {
    const { lineHeight, webkitLineClamp, whiteSpace } = getComputedStyle(element);
    const copy = element.cloneNode(true);
    copy.style.cssText +=
      ';position:fixed;display:block;white-space:pre;width:auto;min-width:0;max-width:none;padding:0';
    element.after(copy);
    const { offsetWidth: width, offsetHeight: height } = copy;
    copy.remove();
    const maxLineCount = whiteSpace === 'nowrap' ? 1 : Number(webkitLineClamp) || null;
    return { width, height, lineHeight: parseFloat(lineHeight) || height, maxLineCount };
  }

  function getChildren(element) {
    return [...element.children].flatMap((child) => {
      const { display } = getComputedStyle(child);
      if (display === 'none') return [];
      return display === 'contents' ? getChildren(child) : [child];
    });
  }

  function readNode(element) {
    // These sizes ignore transforms. An SVG element has only the second pair.
    const { offsetWidth, offsetHeight, clientWidth, clientHeight } = element;
    return {
      style: readStyle(element),
      size: { width: offsetWidth ?? clientWidth, height: offsetHeight ?? clientHeight },
      label: (element.ariaLabel ?? element.textContent).slice(0, 30),
      text: isText(element) ? readText(element) : null,
      children: isFlexContainer(element) ? getChildren(element).map(readNode) : null,
    };
  }

  // Unlike in a browser, a Text shrinks on a phone only when its style says so.
  const phoneDefaults = document.createElement('style');
  phoneDefaults.textContent = ':where([dir]) { flex-shrink: 0 }';
  document.head.prepend(phoneDefaults);
  const tree = readNode(document.getElementById('root'));
  phoneDefaults.remove();
  return tree;
}
