/** An element as Chromium has laid it out, with the styles that decide its layout. */
export interface Box {
  words: string;
  width: number;
  height: number;
  style: Record<string, string>;
  children: Box[];
  /** The room that text, a field or a drawing asks for. Wrapped text takes any width. */
  content?: { width: number; height: number };
}

/** Runs in the page, and gives each tree of flex boxes in it. */
export function readBoxes(properties: string[]): Box[] {
  const trees: Box[] = [];

  function contentOf(element: Element, { width, height }: Pick<Box, 'width' | 'height'>) {
    const css = getComputedStyle(element);
    const inner = {
      width: width - parseFloat(css.paddingLeft) - parseFloat(css.paddingRight),
      height: height - parseFloat(css.paddingTop) - parseFloat(css.paddingBottom),
    };
    if (!element.matches('[dir=auto]:not(input, textarea)')) return inner;
    if (inner.height > 1.5 * parseFloat(css.lineHeight)) return { ...inner, width: Infinity };
    const text = new Range();
    text.selectNodeContents(element);
    const scale = element.getBoundingClientRect().width / width || 1;
    return { ...inner, width: text.getBoundingClientRect().width / scale };
  }

  function read(element: Element): Box[] {
    const css = getComputedStyle(element);
    if (css.display === 'none') return [];
    const children = element instanceof SVGElement ? [] : [...element.children].flatMap(read);
    if (css.display === 'contents') return children;
    const given = element.computedStyleMap();
    const valueOf = (name: string) =>
      name.startsWith('border') ? css.getPropertyValue(name) : String(given.get(name));
    const box = {
      words: (element.ariaLabel ?? element.textContent).slice(0, 40),
      width: parseFloat(css.width) || 0,
      height: parseFloat(css.height) || 0,
      style: Object.fromEntries(properties.map((name) => [name, valueOf(name)])),
    };
    if (css.position === 'fixed' && css.display === 'flex') {
      trees.push({ ...box, children });
      return [];
    }
    if (css.display === 'flex') return [{ ...box, children }];
    trees.push(...children.filter(({ content }) => !content));
    return [{ ...box, children: [], content: contentOf(element, box) }];
  }

  read(document.body);
  return trees;
}
