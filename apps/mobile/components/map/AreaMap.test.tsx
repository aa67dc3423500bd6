import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AreaMap } from './AreaMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: (props: object) =>
    require('react').createElement('MapView', { ...props, ref: null, testID: 'google-map' }),
  Marker: 'Marker',
  Circle: 'Circle',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const shop = { lat: 28.65, lon: 77.19 };
const withDriverAt = (lat: number) => (
  <AreaMap
    label="Delivery"
    markers={[{ id: 'driver', kind: 'driver', label: 'Ravi', point: { ...shop, lat } }]}
  />
);

beforeEach(() => jest.useFakeTimers());

test('a Google map frames the whole delivery circle', async () => {
  render(<AreaMap label="Reach" circle={{ centre: shop, radiusKm: 5 }} />);
  const { provider, initialRegion } = (await screen.findByTestId('google-map')).props;
  expect(provider).toBe('google');
  expect(initialRegion.latitude).toBeCloseTo(shop.lat);
  expect(initialRegion.latitudeDelta * 111).toBeGreaterThan(10);
  expect(initialRegion.latitudeDelta * 111).toBeLessThan(16);
});

test('a marker glides to its new position', async () => {
  render(withDriverAt(28.6));
  screen.rerender(withDriverAt(28.7));
  const latitude = () => screen.getByLabelText('Ravi').props.coordinate.latitude;
  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(latitude()).toBeGreaterThan(28.6);
  expect(latitude()).toBeLessThan(28.7);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(latitude()).toBe(28.7);
});

test('the scale follows the ground that the map shows', async () => {
  const onScale = jest.fn();
  render(<AreaMap label="Suppliers" fit={[shop]} onScale={onScale} />);
  const map = await screen.findByTestId('google-map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 400 } } });
  const region = { latitude: shop.lat, longitude: shop.lon, longitudeDelta: 0.1 };
  fireEvent(map, 'regionChangeComplete', region, { isGesture: true });
  // A tenth of a degree of longitude is 9.76 km at Delhi.
  expect(onScale.mock.lastCall[0] * 400).toBeCloseTo(9.76);
});

test('only the user’s own gesture moves a picked pin', async () => {
  const onMove = jest.fn();
  render(<AreaMap label="Pin" pin={{ point: shop, onMove }} />);
  const map = await screen.findByTestId('google-map');
  fireEvent(map, 'regionChangeComplete', { latitude: 1, longitude: 2 }, { isGesture: false });
  fireEvent(map, 'regionChangeComplete', { latitude: 3, longitude: 4 }, { isGesture: true });
  expect(onMove.mock.calls).toEqual([[{ lat: 3, lon: 4 }]]);
});
