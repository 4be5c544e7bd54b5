import { Platform } from 'react-native';
import { LIGHT_THEME } from './palettes';
import { addShadowFallbacks } from './shadow-fallback';

const STYLES = { card: { boxShadow: LIGHT_THEME.shadows.raised }, row: { gap: 4 } };

function mockAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

test('outlines only the styles that have a shadow on Android 8', () => {
  mockAndroid(27);
  expect(addShadowFallbacks(STYLES, LIGHT_THEME)).toEqual({
    card: { ...STYLES.card, outlineWidth: 1, outlineColor: LIGHT_THEME.colors.line },
    row: STYLES.row,
  });
});

test('adds nothing on Android 9', () => {
  mockAndroid(28);
  expect(addShadowFallbacks(STYLES, LIGHT_THEME)).toEqual(STYLES);
});
