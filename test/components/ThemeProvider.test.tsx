import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { ThemeProvider } from '../../src/components/ThemeProvider';
import { setAppearancePreference } from '../../src/stores/appearanceStore';
import '../support/session';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('passes the preference %s to native controls as %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  setAppearancePreference(preference);

  render(<ThemeProvider />);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
