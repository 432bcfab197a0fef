import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { display } from './display';

afterEach(() => jest.restoreAllMocks());

test("getLocale returns the engine's default locale", () => {
  const spanishFormat = new Intl.DateTimeFormat('es-US');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(spanishFormat);

  expect(display.getLocale()).toBe('es-US');
});

test('useFontScale follows a change of the system text size', () => {
  const { result } = renderHook(display.useFontScale);

  act(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.7 } }),
  );

  expect(result.current).toBe(1.7);
});
