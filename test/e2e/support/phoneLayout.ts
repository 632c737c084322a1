import type { Page } from '@playwright/test';
import type { Node, Yoga } from 'yoga-layout/load';
import { readBoxes, type Box } from './boxes';

/** Yoga rounds each edge to a whole point. */
const TOLERANCE = 2;
const SIDES = ['left', 'top', 'right', 'bottom'];

type Setter = (node: Node, value: string) => void;

/** How each CSS property that react-native-web writes is given to Yoga. */
function settersFor(yoga: Yoga): Record<string, Setter> {
  const named = (kind: string, value: string) =>
    yoga[`${kind}_${value.replace('-', '_').toUpperCase()}` as keyof Yoga] as number;
  const length = (value: string) =>
    value.endsWith('%') ? (value as `${number}%`) : parseFloat(value);
  const setters: Record<string, Setter> = {
    'flex-direction': (node, value) => node.setFlexDirection(named('FLEX_DIRECTION', value)),
    'flex-wrap': (node, value) => value === 'wrap' && node.setFlexWrap(yoga.WRAP_WRAP),
    'flex-grow': (node, value) => node.setFlexGrow(Number(value)),
    'flex-shrink': (node, value) => node.setFlexShrink(Number(value)),
    'flex-basis': (node, value) => node.setFlexBasis(value === '0%' ? 0 : length(value)),
    'justify-content': (node, value) => node.setJustifyContent(named('JUSTIFY', value)),
    'align-items': (node, value) => node.setAlignItems(named('ALIGN', value)),
    'align-self': (node, value) => node.setAlignSelf(named('ALIGN', value)),
    'row-gap': (node, value) => node.setGap(yoga.GUTTER_ROW, length(value)),
    'column-gap': (node, value) => node.setGap(yoga.GUTTER_COLUMN, length(value)),
    width: (node, value) => node.setWidth(length(value)),
    height: (node, value) => node.setHeight(length(value)),
    'min-width': (node, value) => node.setMinWidth(length(value) || undefined),
    'min-height': (node, value) => node.setMinHeight(length(value) || undefined),
    'max-width': (node, value) => node.setMaxWidth(length(value)),
    'max-height': (node, value) => node.setMaxHeight(length(value)),
    position: (node, value) =>
      /absolute|fixed/.test(value) && node.setPositionType(yoga.POSITION_TYPE_ABSOLUTE),
  };
  for (const side of SIDES) {
    const edge = named('EDGE', side);
    setters[side] = (node, value) => node.setPosition(edge, length(value));
    setters[`margin-${side}`] = (node, value) => node.setMargin(edge, length(value));
    setters[`padding-${side}`] = (node, value) => node.setPadding(edge, length(value));
    setters[`border-${side}-width`] = (node, value) => node.setBorder(edge, parseFloat(value));
  }
  return setters;
}

let loading: Promise<Yoga> | undefined;

/**
 * Lays the page out again with Yoga, set up as React Native sets it up, and names each outermost
 * box that would have another size on a phone.
 */
export async function differencesOnPhone(page: Page): Promise<string[]> {
  const yoga = await (loading ??= import('yoga-layout/load').then(({ loadYoga }) => loadYoga()));
  const setters = settersFor(yoga);
  const config = yoga.Config.create();
  config.setErrata(yoga.ERRATA_ALL);

  function nodeOf({ style, children, content }: Box): Node {
    const node = yoga.Node.create(config);
    for (const [name, value] of Object.entries(style)) {
      if (!/^(auto|none|normal)$/.test(value)) setters[name]?.(node, value);
    }
    if (style.overflow?.includes('auto')) node.setOverflow(yoga.OVERFLOW_SCROLL);
    if (content) {
      node.setMeasureFunc((room) => (room < content.width ? { ...content, width: room } : content));
    }
    children.forEach((child, place) => node.insertChild(nodeOf(child), place));
    return node;
  }

  function compare(box: Box, node: Node): string[] {
    const { width, height } = node.getComputedLayout();
    if (Math.max(Math.abs(width - box.width), Math.abs(height - box.height)) <= TOLERANCE)
      return box.children.flatMap((child, place) => compare(child, node.getChild(place)));
    return [`"${box.words}" is ${box.width} × ${box.height} here, ${width} × ${height} on a phone`];
  }

  const trees = await page.evaluate(readBoxes, [...Object.keys(setters), 'overflow']);
  return trees.flatMap((tree) => {
    const root = nodeOf(tree);
    root.setWidth(tree.width);
    root.setHeight(tree.height);
    root.calculateLayout(tree.width, tree.height);
    const differences = compare(tree, root);
    root.freeRecursive();
    return differences;
  });
}
