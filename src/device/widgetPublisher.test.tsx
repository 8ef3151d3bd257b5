import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import type * as ReactNative from 'react-native';
import { AppRegistry, Platform } from 'react-native';

import type { WidgetTimelineEntry } from '@/shared/services/widgetPublisher';
import { behindWidgetEntry } from '@dev/testing/widgetFixtures';

import { createDeviceWidgetPublisher, registerWidgetHandler } from './widgetPublisher';

interface AndroidWidgetNode {
  props: { text?: string; backgroundColor?: string; clickActionData?: { uri: string } };
  children?: AndroidWidgetNode[];
}

type AndroidWidgetTrees = Record<'dark' | 'light', AndroidWidgetNode>;

const mockIosWidget = { updateSnapshot: jest.fn(), updateTimeline: jest.fn() };
const mockDrawWidgetById = jest.fn<(trees: AndroidWidgetTrees) => void>();
let mockWidgetSize = { width: 0, height: 0 };

jest.mock('expo-widgets', () => ({ createWidget: () => mockIosWidget }));
jest.mock('react-native-android-widget', () => {
  // The library reads its native module once, at import.
  jest.requireActual<typeof ReactNative>('react-native').NativeModules.AndroidWidget = {
    drawWidgetById: (trees: AndroidWidgetTrees) => mockDrawWidgetById(trees),
    getWidgetInfo: async () => [{ widgetId: 1, ...mockWidgetSize }],
  };
  return jest.requireActual('react-native-android-widget');
});

beforeEach(() => void jest.clearAllMocks());

function defineIosTests() {
  test('stores each entry with its start date', async () => {
    await createDeviceWidgetPublisher().publishTimeline([behindWidgetEntry]);

    expect(mockIosWidget.updateTimeline.mock.lastCall?.[0]).toMatchObject([
      { date: new Date('2027-01-10T17:00Z'), props: { content: { title: '4.4 h behind pace' } } },
    ]);
  });

  test('stores the empty state for an empty timeline', async () => {
    await createDeviceWidgetPublisher().publishTimeline([]);

    expect(mockIosWidget.updateSnapshot.mock.lastCall?.[0]).toMatchObject({
      content: { title: 'Add a license', rings: [] },
    });
  });
}

async function drawAndroidWidget(entries: WidgetTimelineEntry[], width: number, height: number) {
  mockWidgetSize = { width, height };
  const treesPromise = new Promise<AndroidWidgetTrees>((resolve) =>
    mockDrawWidgetById.mockImplementation(resolve),
  );
  await createDeviceWidgetPublisher().publishTimeline(entries);
  return treesPromise;
}

const listProps = (node: AndroidWidgetNode): AndroidWidgetNode['props'][] => [
  node.props,
  ...(node.children ?? []).flatMap(listProps),
];
const listTexts = (node: AndroidWidgetNode) => listProps(node).flatMap(({ text }) => text ?? []);
const listUris = (node: AndroidWidgetNode) =>
  listProps(node).flatMap(({ clickActionData }) => clickActionData?.uri ?? []);

function defineAndroidTests() {
  test('a narrow widget shows the headline and its ring in both color schemes', async () => {
    const { dark, light } = await drawAndroidWidget([behindWidgetEntry], 160, 170);

    expect(listTexts(light)).toEqual(['66%', 'Florida RN', '4.4 h behind pace']);
    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
      '#FCEBC8',
      '#3B2C10',
    ]);
  });

  test.each([
    [120, ['florida']],
    [170, ['florida', 'florida', 'texas', 'certification']],
  ])('a wide widget of %i dp links the headline and each ring that fits', async (height, ids) => {
    const { light } = await drawAndroidWidget([behindWidgetEntry], 340, height);

    expect(listUris(light)).toEqual(ids.map((id) => `perennial:///credentials/${id}`));
  });

  test.each([160, 340])('an empty timeline shows the empty state at %i dp', async (width) => {
    const { light } = await drawAndroidWidget([], width, 170);

    expect(listTexts(light).slice(0, 2)).toEqual(['Perennial', 'Add a license']);
    expect(listUris(light)).toEqual(['perennial:///']);
  });

  test.each([
    ['WIDGET_ADDED', 1],
    ['WIDGET_UPDATE', 1],
    ['WIDGET_DELETED', 0],
  ])('the handler publishes on %s %i times', async (widgetAction, expectedCallCount) => {
    const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
    const publishWidgets = jest.fn(async () => {});
    registerWidgetHandler(publishWidgets);

    await registerHeadlessTask.mock.lastCall?.[1]()({ widgetAction });

    expect(publishWidgets).toHaveBeenCalledTimes(expectedCallCount);
  });
}

describe(Platform.OS, Platform.OS === 'ios' ? defineIosTests : defineAndroidTests);
