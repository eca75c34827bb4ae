import { use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Colors, type Scheme } from '@/theme/colors';

import { SchemeContext } from './display';

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Makes a hook that gives a style sheet for the current scheme. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
