import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { type IosWidgetNode, loadIosWidget } from '@dev/testing/loadIosWidget';
import { behindWidgetEntry } from '@dev/testing/widgetFixtures';

import { getWidgetProps } from './widgetProps';

const renderLayout = await loadIosWidget();
const fullProps = getWidgetProps(behindWidgetEntry);

/** The extension draws nothing for any other view type. */
const SUPPORTED_TYPES = [
  ...readFileSync('node_modules/expo-widgets/ios/Widgets/DynamicView.swift', 'utf8').matchAll(
    /case "(.+)":/g,
  ),
].map(([, type]) => type);

function flattenNodes(node: IosWidgetNode): IosWidgetNode[] {
  const children = [node.props.children].flat().filter(Boolean) as IosWidgetNode[];
  return [node, ...children.flatMap(flattenNodes)];
}

const listNodes = (props: object, widgetFamily: string, colorScheme = 'light') =>
  flattenNodes(renderLayout(props, { widgetFamily, colorScheme }));

const listTexts = (nodes: IosWidgetNode[]) => nodes.flatMap(({ props }) => props.text ?? []);

const findRootModifier = ([root]: IosWidgetNode[], type: string) =>
  root?.props.modifiers?.find(({ $type }) => $type === type);

describe.each([
  {
    family: 'systemSmall',
    fullTexts: ['66%', 'Florida RN', '4.4 h behind pace'],
    emptyTexts: ['Perennial', 'Add a license'],
  },
  {
    family: 'systemMedium',
    fullTexts: [
      'Florida RN · renews Apr 30',
      '4.4 h behind pace',
      ...['66%', 'Florida RN', '4.4 h behind pace'],
      ...['100%', 'Texas RN', 'Hours complete'],
      ...['61%', 'Family NP certification', 'On track'],
    ],
    emptyTexts: [
      'Perennial',
      'Add a license',
      'See your CE hours and your next renewal at a glance.',
    ],
  },
  { family: 'accessoryCircular', fullTexts: ['66%'], emptyTexts: [] },
  {
    family: 'accessoryRectangular',
    fullTexts: ['Florida RN', '4.4 h behind pace'],
    emptyTexts: ['Perennial', 'Add a license'],
  },
  {
    family: 'accessoryInline',
    fullTexts: ['4.4 h behind pace · Florida RN'],
    emptyTexts: ['Add a license · Perennial'],
  },
])('$family', ({ emptyTexts, family, fullTexts }) => {
  test.each([
    ['full', fullProps, fullTexts],
    ['empty-state', getWidgetProps(), emptyTexts],
    ['placeholder', {}, ['Perennial']],
  ])('renders %s props with supported views on a container background', (_, props, texts) => {
    const nodes = listNodes(props, family);

    expect(listTexts(nodes)).toEqual(texts);
    expect(SUPPORTED_TYPES).toEqual(expect.arrayContaining(nodes.map(({ type }) => type)));
    expect(findRootModifier(nodes, 'containerBackground')).toMatchObject({ container: 'widget' });
  });

  test('links to the credential of the headline', () => {
    expect(findRootModifier(listNodes(fullProps, family), 'widgetURL')).toMatchObject({
      url: 'perennial:///credentials/florida',
    });
  });
});

test('each ring of systemMedium links to its credential', () => {
  expect(
    listNodes(fullProps, 'systemMedium').flatMap(({ props }) => props.destination ?? []),
  ).toEqual([
    'perennial:///credentials/florida',
    'perennial:///credentials/texas',
    'perennial:///credentials/certification',
  ]);
});

test.each([
  ['light', '#FCEBC8'],
  ['dark', '#3B2C10'],
])('the %s color scheme has the background %s', (colorScheme, color) => {
  const nodes = listNodes(fullProps, 'systemSmall', colorScheme);

  expect(findRootModifier(nodes, 'containerBackground')).toMatchObject({ style: { color } });
});

test('systemMedium shows the detail of the headline when there is one ring', () => {
  const content = { ...fullProps.content, rings: fullProps.content.rings.slice(0, 1) };

  expect(listTexts(listNodes({ ...fullProps, content }, 'systemMedium')).slice(2)).toEqual([
    '8 h to go in 110 days, 2 h of it in Medical errors.',
    '66%',
  ]);
});
