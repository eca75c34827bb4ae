import type { ReactNode } from 'react';

import { Stack } from '@/components/layout/Stack';
import { BRIX_FACTOR, CALIBRATION_TEMPERATURE } from '@/libs/records/settings';
import { format } from '@/libs/units/format';
import { useUnits } from '@/providers/display';
import { useSetting } from '@/providers/settings';

import { InstrumentSheet } from './InstrumentSheet';
import { SheetRow } from './parts/SheetRow';

/** 60 °F, the older standard for hydrometers. */
const OLDER_CALIBRATION_C = 140 / 9;

export function Instruments(): ReactNode {
  const units = useUnits();
  const degrees = (celsius: number): string => format('temperature', celsius, units);
  const calibTempC = useSetting('calibTempC');
  return (
    <Stack>
      <SheetRow
        icon="eyedropper"
        label="Brix factor"
        caption="For your refractometer"
        value={format('factor', units.brixWCF, units)}
        sheet={(close) => (
          <InstrumentSheet
            setting="brixWCF"
            title="Brix factor"
            limits={BRIX_FACTOR}
            help="A refractometer is made for table sugar and reads a little high in wort. To find your own factor, measure unfermented wort with both instruments, and divide the refractometer’s Brix by the hydrometer’s Plato."
            onClose={close}
          />
        )}
      />
      <SheetRow
        icon="thermometer-check"
        label="Calibration temperature"
        caption="For your hydrometer"
        value={degrees(calibTempC)}
        sheet={(close) => (
          <InstrumentSheet
            setting="calibTempC"
            title="Calibration temperature"
            limits={CALIBRATION_TEMPERATURE}
            help={`A hydrometer reads true at one temperature, which is printed on its scale: usually ${degrees(20)} or ${degrees(OLDER_CALIBRATION_C)}. Gylebook corrects warmer and colder samples to it.`}
            onClose={close}
          />
        )}
      />
    </Stack>
  );
}
