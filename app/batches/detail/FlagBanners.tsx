import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useHelp } from '@/components/help/use-help';
import { describeFlag } from '@/libs/fermentation/flag-text';
import type { Flag } from '@/libs/fermentation/flags';
import { summarise } from '@/libs/journal/summary';
import { isFinished } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';
import { useUnits } from '@/providers/display';

export function FlagBanners({ log }: { log: BatchLog }): ReactNode {
  return summarise(log).flags.map((flag) => (
    <FlagBanner key={flag.kind} flag={flag} advise={!isFinished(log.batch)} />
  ));
}

function FlagBanner({ flag, advise }: { flag: Flag; advise: boolean }): ReactNode {
  const { title, reason, figures, advice, help: term } = describeFlag(flag, useUnits());
  const help = useHelp(term);
  return (
    <>
      <Banner
        tone={flag.calm ? 'info' : 'warning'}
        title={title}
        lines={[reason, advise ? `${figures} ${advice}` : figures]}
        actions={[
          { label: flag.calm || !advise ? 'What this means' : 'What to try', onPress: help.open },
        ]}
      />
      {help.sheet}
    </>
  );
}
