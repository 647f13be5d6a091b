import { Appearance, type ColorSchemeName } from 'react-native';

export interface ColorSchemeServices {
  /** Applies to the keyboard, pickers and system bars. `unspecified` follows the phone. */
  setNativeColorScheme(colorScheme: ColorSchemeName): void;
}

export function createColorSchemeServices(): ColorSchemeServices {
  return { setNativeColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme) };
}
