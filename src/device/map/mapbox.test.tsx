import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform, View } from 'react-native';
import { PackLimitError } from '../../services/map';
import { createMapServices } from '.';

// Each native view becomes a plain element that keeps the props it was handed.
jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  PointAnnotation: 'PointAnnotation',
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
  OfflinePackDownloadState: { Complete: 'complete' },
  offlineManager: { createPack: jest.fn(async () => {}), subscribe: jest.fn() },
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));

const { MapView, MapMarker, DraggableMarker, offlinePacks, openDirections } =
  createMapServices('pk.test');
const CENTRE = { lat: 44.95, lng: 6.35 };
const BOUNDS = { south: 44.9, west: 6.3, north: 45, east: 6.4 };

const setCamera = jest.fn();

function renderMap(props?) {
  render(
    <MapView camera={{ centre: CENTRE, zoom: 11 }} moveMs={0} {...props} />,
    { createNodeMock: () => ({ setCamera }) },
  );
}

const native = name => screen.UNSAFE_getByType(name);

it('turns telemetry off with the first map, and not at launch', () => {
  const callsAtLaunch = Mapbox.setTelemetryEnabled.mock.calls.length;

  renderMap();
  renderMap();

  expect(callsAtLaunch).toBe(0);
  expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

it('draws on a texture, which Android can put pins over', () => {
  renderMap();

  expect(native('MapView').props.surfaceView).toBe(false);
});

it.each([
  [0, 'none'],
  [400, 'easeTo'],
])('makes a move of %d ms with the animation "%s"', (moveMs, animationMode) => {
  renderMap({ moveMs });

  expect(setCamera.mock.lastCall[0]).toMatchObject({ animationMode });
});

it('sets the camera again when the style has loaded', () => {
  renderMap({ moveMs: 400 });
  setCamera.mockClear();

  fireEvent(native('MapView'), 'didFinishLoadingStyle');

  expect(setCamera.mock.calls).toMatchObject([
    [{ centerCoordinate: [6.35, 44.95], animationMode: 'none' }],
  ]);
});

describe('fifteen seconds after a map opens', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('a style that has not come is reported as failed', () => {
    const onLoadError = jest.fn();
    renderMap({ onLoadError });

    jest.advanceTimersByTime(15_000);

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('a style that has come is not', () => {
    const onLoadError = jest.fn();
    renderMap({ onLoadError });
    fireEvent(native('MapView'), 'didFinishLoadingStyle');

    jest.advanceTimersByTime(15_000);

    expect(onLoadError).not.toHaveBeenCalled();
  });
});

it('asks for the outdoors style', () => {
  renderMap();

  expect(native('MapView').props.styleURL).toMatch(/mapbox\/outdoors-/);
});

it('keeps the logo and attribution above what covers the map', () => {
  renderMap({ bottomInset: 28 });

  expect(native('MapView').props).toMatchObject({
    logoEnabled: true,
    logoPosition: { bottom: 36 },
    attributionEnabled: true,
    attributionPosition: { bottom: 36 },
  });
});

it('hands over the camera, longitude first', () => {
  renderMap();

  expect(native('Camera').props.defaultSettings).toEqual({
    centerCoordinate: [6.35, 44.95],
    zoomLevel: 11,
  });
});

it('hands over a marker that a neighbour cannot hide', () => {
  renderMap({
    children: (
      <MapMarker {...CENTRE}>
        <View />
      </MapMarker>
    ),
  });

  expect(native('MarkerView').props).toMatchObject({
    coordinate: [6.35, 44.95],
    allowOverlap: true,
  });
});

it('reports what the camera shows', () => {
  const onMove = jest.fn();
  renderMap({ onMove });

  fireEvent(native('MapView'), 'cameraChanged', {
    properties: {
      center: [6.35, 44.95],
      zoom: 11,
      bounds: { ne: [6.4, 45], sw: [6.3, 44.9] },
    },
  });

  expect(onMove).toHaveBeenCalledWith({
    centre: CENTRE,
    zoom: 11,
    bounds: BOUNDS,
  });
});

it('reports where a pin was dropped', () => {
  const onDrop = jest.fn();
  render(
    <DraggableMarker {...CENTRE} onDrop={onDrop}>
      <View />
    </DraggableMarker>,
  );

  fireEvent(native('PointAnnotation'), 'dragEnd', {
    geometry: { coordinates: [7, 45] },
  });

  expect(onDrop).toHaveBeenCalledWith({ lat: 45, lng: 7 });
});

describe('an offline pack', () => {
  const lastRequest = () => Mapbox.offlineManager.createPack.mock.lastCall;

  it('is asked for by its north-east and south-west corners', () => {
    offlinePacks.download('area', BOUNDS, jest.fn());

    expect(lastRequest()[0]).toMatchObject({
      name: 'area',
      bounds: [
        [6.4, 45],
        [6.3, 44.9],
      ],
    });
  });

  it('tells Mapbox’s limit on packs from other failures', async () => {
    const download = offlinePacks.download('area', BOUNDS, jest.fn());
    const [, , fail] = lastRequest();

    fail(
      {},
      { message: '… to 812, which is beyond the maximum allowed 750 tiles.' },
    );

    await expect(download).rejects.toBeInstanceOf(PackLimitError);
  });

  it('is not finished by a report of 0 of 0 resources', async () => {
    const download = offlinePacks.download('area', BOUNDS, jest.fn());
    const [, report] = lastRequest();

    report(
      {},
      { state: 'complete', requiredResourceCount: 0, completedResourceSize: 0 },
    );
    report(
      {},
      {
        state: 'complete',
        requiredResourceCount: 9,
        completedResourceSize: 5000,
      },
    );

    expect(await download).toBe(5000);
  });
});

describe('Navigate, on a phone set to Spanish', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', 'https://maps.apple.com/?daddr=42.632500,-0.000001'],
    ['android', 'geo:42.632500,-0.000001?q=42.632500,-0.000001'],
  ])('links with decimal points on %s', async (system, link) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest
      .spyOn(Number.prototype, 'toLocaleString')
      .mockImplementation(function () {
        return new Intl.NumberFormat('es').format(this);
      });

    await openDirections({ lat: 42.6325, lng: -0.0000009 });

    expect(Linking.openURL).toHaveBeenLastCalledWith(link);
  });
});
