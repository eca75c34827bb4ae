import { abvCalculator } from './declarations/abv';
import { attenuationCalculator } from './declarations/attenuation';
import { bitternessCalculator } from './declarations/bitterness';
import { caloriesCalculator } from './declarations/calories';
import { colourCalculator } from './declarations/colour';
import { dilutionCalculator } from './declarations/dilution';
import { efficiencyCalculator } from './declarations/efficiency';
import { gravityCalculator } from './declarations/gravity';
import { hydrometerCalculator } from './declarations/hydrometer';
import { infusionCalculator } from './declarations/infusion';
import { kegCalculator } from './declarations/keg';
import { mashCalculator } from './declarations/mash';
import { pitchCalculator } from './declarations/pitch';
import { primingCalculator } from './declarations/priming';
import { refractometerCalculator } from './declarations/refractometer';
import { temperatureCalculator } from './declarations/temperature';

/** Every calculator, under the heading that it has in the grid. */
export const CALCULATOR_GROUPS = {
  Gravity: [
    abvCalculator,
    attenuationCalculator,
    gravityCalculator,
    hydrometerCalculator,
    refractometerCalculator,
    caloriesCalculator,
  ],
  'Brew day': [mashCalculator, infusionCalculator, dilutionCalculator, temperatureCalculator],
  Recipe: [efficiencyCalculator, colourCalculator, bitternessCalculator, pitchCalculator],
  Packaging: [primingCalculator, kegCalculator],
};

export const CALCULATORS = Object.values(CALCULATOR_GROUPS).flat();
