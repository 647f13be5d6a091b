import { createContext, useContext } from 'react';
import { LIGHT_COLORS, type Colors } from '../constants';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export const useThemeColors = (): Colors => useContext(ColorsContext);

const styleCache = new WeakMap<object, Map<Colors, unknown>>();

/** Calls `createStyles` once per theme, however many components use it. */
export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  return getCachedStyles(createStyles, useThemeColors());
}

function getCachedStyles<Styles>(createStyles: (colors: Colors) => Styles, colors: Colors): Styles {
  const stylesByTheme = styleCache.get(createStyles) ?? new Map<Colors, unknown>();
  if (!stylesByTheme.has(colors)) {
    styleCache.set(createStyles, stylesByTheme.set(colors, createStyles(colors)));
  }
  return stylesByTheme.get(colors) as Styles;
}
