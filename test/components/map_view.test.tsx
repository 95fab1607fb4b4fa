import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { MapView } from '@/components/map/map_view';
import { ThemeContext } from '@/hooks/use_theme';
import { buildTheme } from '@/utils/theme_builder';

jest.mock('@/lib/build_settings', () => ({ getMapsApiKey: () => 'maps-key' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'NativeMarker',
  PROVIDER_GOOGLE: 'google',
}));
jest.useFakeTimers();

async function renderMap(onPressPosition) {
  const marker = { id: 'courier', label: 'Your courier', lat: 51.5, lng: -0.1, content: <Text>Pin</Text> };
  render(
    <ThemeContext value={buildTheme('Tangerine', false)}>
      <MapView
        center={marker}
        radiusMeters={500}
        markers={[marker]}
        noTilesView={<Text>No tiles</Text>}
        onPressPosition={onPressPosition}
      />
    </ThemeContext>,
  );
  return screen.findByLabelText('Your courier');
}

it('puts a marker at its position', async () => {
  expect(await renderMap()).toHaveProp('coordinate', { latitude: 51.5, longitude: -0.1 });
});

it('reports the position of a tap', async () => {
  const onPressPosition = jest.fn();
  fireEvent.press(await renderMap(onPressPosition), { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPressPosition).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it('shows the no-tiles view when tiles have not loaded in 10 seconds', async () => {
  await renderMap();
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByText('No tiles')).toBeOnTheScreen();
});

it('keeps the map once its tiles have loaded', async () => {
  fireEvent(await renderMap(), 'mapLoaded');
  act(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByLabelText('Your courier')).toBeOnTheScreen();
});
