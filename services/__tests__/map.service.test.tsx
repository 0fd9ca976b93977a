import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, type TurboModule, TurboModuleRegistry } from 'react-native';

import { lightTheme } from '@/constants/theme';
import { createPointFeature } from '@/utils/mapGeometry';
import { translators } from '@/utils/translation';

// The library's JavaScript runs unchanged. Only its native modules are replaced.
const nativeModules = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNGeoJSONSourceModule: { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() },
  MLRNLogModule: { onLog: jest.fn(() => ({ remove() {} })) },
};
const getNativeModule = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name): TurboModule =>
    name.startsWith('MLRN') ? (nativeModules[name] ?? {}) : getNativeModule(name),
  );
const { DeviceEventMap } = jest.requireActual('../map.service');

const { setStop } = nativeModules.MLRNCameraModule;
const { getClusterExpansionZoom, getClusterLeaves } = nativeModules.MLRNGeoJSONSourceModule;
const VENUE = { lat: 48.1, lon: 11.5 };
const CLUSTER = createPointFeature(VENUE, { cluster_id: 7, point_count: 5 });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'icon.png', scale: 1 });
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

function renderMap() {
  const props = {
    pins: [{ ...VENUE, eventId: 'jazz', category: 'concert', label: 'Jazz' }],
    selectedPins: [],
    userPosition: null,
    viewport: { center: VENUE, zoom: 12 },
    controlsHeight: 200,
    sheetHeight: 300,
    isOffline: false,
    theme: lightTheme,
    translator: translators.en,
    onSelect: jest.fn(),
    onMissingTilesChange: jest.fn(),
    onOpenLink: jest.fn(),
  };
  render(<DeviceEventMap {...props} />);
  fireEvent(screen.getByTestId('event-map-view'), 'layout');
  fireEvent(screen.getByTestId('event-map'), 'didFinishLoadingStyle');
  return props;
}

function getEventSource() {
  return screen.root.findAll((node) => typeof node.type === 'string' && node.props.cluster)[0];
}

async function pressFeature(feature) {
  const event = { nativeEvent: { features: [feature] }, stopPropagation: jest.fn() };
  await act(async () => getEventSource().props.onPress(event));
  return event;
}

function emitLog(message: string) {
  const [listener] = nativeModules.MLRNLogModule.onLog.mock.lastCall;
  act(() => listener({ level: 'error', tag: 'Mbgl', message }));
}

test('passes the pins and reports missing tiles without a token', () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const { onMissingTilesChange } = renderMap();
  expect(JSON.parse(getEventSource().props.data).features).toEqual([
    {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [11.5, 48.1] },
      properties: { eventId: 'jazz', category: 'concert' },
    },
  ]);
  expect(onMissingTilesChange).toHaveBeenLastCalledWith(true);
});

test('reports a tile that failed to load', () => {
  const { onMissingTilesChange } = renderMap();
  emitLog('Failed to load tile 12/2178/1421=>12 for source tiles');
  expect(onMissingTilesChange.mock.calls).toEqual([[false], [true]]);
});

test('clears the report after a move without a failure', () => {
  const { onMissingTilesChange } = renderMap();
  emitLog('Failed to load tile 12/2178/1421=>12 for source tiles');
  fireEvent(screen.getByTestId('event-map'), 'regionWillChange');
  fireEvent(screen.getByTestId('event-map'), 'regionDidChange');
  expect(onMissingTilesChange).toHaveBeenLastCalledWith(false);
});

test('fits new bounds below the controls', () => {
  const props = renderMap();
  screen.rerender(<DeviceEventMap {...props} viewport={{ bounds: [9, 47, 14, 51] }} />);
  expect(setStop.mock.lastCall[1]).toMatchObject({
    bounds: [9, 47, 14, 51],
    padding: { top: 208, bottom: 8 },
  });
});

test('selects a pressed pin and keeps the press from the map', async () => {
  const { onSelect } = renderMap();
  const event = await pressFeature(createPointFeature(VENUE, { eventId: 'jazz' }));
  expect(onSelect.mock.calls).toEqual([[['jazz']]]);
  expect(event.stopPropagation).toHaveBeenCalledTimes(1);
});

test('zooms in on a cluster that can split', async () => {
  getClusterExpansionZoom.mockResolvedValue(14);
  renderMap();
  await pressFeature(CLUSTER);
  expect(setStop.mock.lastCall[1]).toMatchObject({ center: [11.5, 48.1], zoom: 14 });
});

test('selects all five events of a cluster that no zoom splits', async () => {
  getClusterExpansionZoom.mockResolvedValue(18);
  getClusterLeaves.mockImplementation(async (_handle, _clusterId, limit) =>
    [...'abcde'].slice(0, limit).map((eventId) => createPointFeature(VENUE, { eventId })),
  );
  const { onSelect } = renderMap();
  await pressFeature(CLUSTER);
  expect(onSelect).toHaveBeenCalledWith(['a', 'b', 'c', 'd', 'e']);
});

test.each([
  ['© Mapbox', 'https://www.mapbox.com/about/maps'],
  ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['Improve this map', 'https://apps.mapbox.com/feedback/'],
])('links the credit %s', (label, url) => {
  const { onOpenLink } = renderMap();
  fireEvent.press(screen.getByText(label));
  expect(onOpenLink).toHaveBeenCalledWith(url);
});

test('shows the logo with Mapbox tiles', () => {
  renderMap();

  expect(screen.getByTestId('map-logo')).toBeOnTheScreen();
});
