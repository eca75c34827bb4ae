import { createContext, use, useDeferredValue, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Units } from '@/libs/units/quantities';
import type { Scheme } from '@/theme/colors';

import { useServices } from './services';
import { useSetting } from './settings';

const UnitsContext = createContext<Units | null>(null);
export const SchemeContext = createContext<Scheme>('light');

interface Props {
  /** Repaints after what is in view: for a covered screen, or the far end of a long one. */
  later?: boolean;
  children: ReactNode;
}

/**
 * Brings units and colour scheme to one screen. Each screen has its own, so that a switch repaints
 * the screen in front at once and the hidden ones afterwards, however many there are.
 */
export function DisplayProvider({ later = false, children }: Props): ReactNode {
  const units = useChosenUnits();
  const scheme = useChosenScheme();
  const laterUnits = useDeferredValue(units);
  const laterScheme = useDeferredValue(scheme);
  return (
    <SchemeContext value={later ? laterScheme : scheme}>
      <UnitsContext value={later ? laterUnits : units}>{children}</UnitsContext>
    </SchemeContext>
  );
}

export function useUnits(): Units {
  const units = use(UnitsContext);
  if (!units) throw new Error('There is no DisplayProvider above this component.');
  return units;
}

export function useChosenScheme(): Scheme {
  const theme = useSetting('theme');
  const system = useColorScheme();
  if (theme !== 'system') return theme;
  return system === 'dark' ? 'dark' : 'light';
}

function useChosenUnits(): Units {
  const { groupMark } = useServices();
  const gravityUnit = useSetting('gravityUnit');
  const tempUnit = useSetting('tempUnit');
  const volumeUnit = useSetting('volumeUnit');
  const massUnit = useSetting('massUnit');
  const brixWCF = useSetting('brixWCF');
  return { gravityUnit, tempUnit, volumeUnit, massUnit, brixWCF, groupMark };
}
