import { useState, type ComponentProps, type ReactNode } from 'react';

import { SettingRow } from './SettingRow';

interface Props extends Omit<ComponentProps<typeof SettingRow>, 'onPress'> {
  sheet: (close: () => void) => ReactNode;
}

/** A row that opens a sheet. */
export function SheetRow({ sheet, ...row }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingRow {...row} onPress={() => setOpen(true)} />
      {open && sheet(() => setOpen(false))}
    </>
  );
}
