import Mapbox from '@rnmapbox/maps';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking, Platform, View } from 'react-native';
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

function renderMap(props?) {
  render(
    <MapView camera={{ centre: CENTRE, zoom: 11 }} moveMs={0} {...props} />,
  );
}

const native = name => screen.UNSAFE_getByType(name);

it('turns telemetry off', async () => {
  await waitFor(() =>
    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false),
  );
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
