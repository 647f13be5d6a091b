import type { ColorSchemeServices } from '../../src/services/colorScheme';

export function createFakeColorSchemeServices(): ColorSchemeServices {
  return {
    setNativeColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? '' : colorScheme;
    },
  };
}
