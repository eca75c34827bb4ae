import { useState, type ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { NotFound } from '@/components/feedback/NotFound';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { UnitPill } from '@/components/units/UnitPill';
import { CALCULATORS } from '@/libs/calculators/all';
import type { Calculator } from '@/libs/calculators/declaration';
import { shownResults } from '@/libs/calculators/shown-results';
import { feedsBatch, usableOffers } from '@/libs/calculators/to-batch';
import { nextStep } from '@/libs/calculators/values';
import { useUnits } from '@/providers/display';

import { FormActions } from './actions/FormActions';
import { UseInBatchSheet } from './actions/UseInBatchSheet';
import { useKeyboardShown } from './actions/use-keyboard-shown';
import { CalculatorHelp } from './CalculatorHelp';
import { Inputs } from './inputs/Inputs';
import { useCalculatorForm } from './inputs/use-calculator-form';
import { ColourScale } from './results/ColourScale';
import { Results } from './results/Results';

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactNode {
  const calculator = CALCULATORS.find(({ id }) => id === route.params.id);
  if (!calculator) return <NotFound what="Calculator" />;
  return <CalculatorPage key={calculator.id} calculator={calculator} />;
}

/** Draws any calculator from its declaration. The results stay put while the inputs scroll. */
function CalculatorPage({ calculator }: { calculator: Calculator }): ReactNode {
  const { form, scale, chooseScale, fresh } = useCalculatorForm(calculator);
  // On a small phone the keyboard leaves room for the results and a field, but not the dock too.
  const typing = useKeyboardShown();
  const [offering, setOffering] = useState(false);
  const results = shownResults(calculator, form.output, useUnits());
  const colour = results.find(({ quantity }) => quantity === 'srm');
  const notice = form.output?.notice || undefined;
  const offers = usableOffers(form.output);

  return (
    <Screen
      header={
        <Header exit="back" title={calculator.title}>
          <CalculatorHelp calculator={calculator} />
          <UnitPill shows={calculator.shows} />
        </Header>
      }
      dock={
        !typing &&
        feedsBatch(calculator) && (
          <Button
            label="Use in batch"
            icon="notebook-edit-outline"
            disabled={offers.length === 0}
            onPress={() => setOffering(true)}
          />
        )
      }
    >
      <Results
        results={results}
        warning={notice?.tone === 'warning'}
        prompt={nextStep(calculator, form.values, form.errors)}
      />
      <ScrollBody>
        {colour && <ColourScale srm={colour.value} />}
        <Inputs calculator={calculator} form={form} scale={scale} onScale={chooseScale} />
        {notice && <Banner tone={notice.tone} title={notice.title} lines={[notice.text]} />}
        <FormActions calculator={calculator} form={form} fresh={fresh} />
      </ScrollBody>
      {offering && <UseInBatchSheet offers={offers} onClose={() => setOffering(false)} />}
    </Screen>
  );
}
