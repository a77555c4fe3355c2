import { fireEvent, render, screen } from '@testing-library/react-native/pure';
import { TurboModuleRegistry, View } from 'react-native';

// The library's JavaScript runs unmodified. Only its native modules are stubbed, before it is imported.
const getNativeModule = TurboModuleRegistry.getEnforcing;
const nativeModuleStub = new Proxy({}, { get: () => () => ({ remove: () => undefined }) });
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModuleStub : getNativeModule(name)));
const { PhoneMap } = require('../../adapters/phone/PhoneMap');

async function renderAnnotation(handlers) {
  await render(
    <PhoneMap
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      bounds={{ west: -1, south: 51, east: 0, north: 52 }}
      shapes={{ type: 'FeatureCollection', features: [] }}
      annotations={[{ id: 'pin', label: 'Pin', lat: 51.5, lng: -0.1, content: <View />, ...handlers }]}
    />,
  );
  // The library mounts the native map after its first layout.
  await fireEvent(screen.root, 'layout');
  return screen.getByLabelText('Pin');
}

test('dragging an annotation reports its latitude and longitude', async () => {
  const onDrag = jest.fn();
  await fireEvent(await renderAnnotation({ onDrag }), 'dragEnd', { nativeEvent: { lngLat: [-0.2, 51.6] } });
  expect(onDrag.mock.calls).toEqual([[{ lat: 51.6, lng: -0.2 }]]);
});

test('a screen reader can activate an annotation', async () => {
  const onPress = jest.fn();
  await fireEvent(await renderAnnotation({ onPress }), 'accessibilityTap');
  expect(onPress).toHaveBeenCalledTimes(1);
});
