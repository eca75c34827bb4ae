import type { ReactNode } from 'react';

import { Chip, Chips } from '@/components/chips/Chip';
import type { Choice } from '@/components/controls/Segmented';
import { useField } from '@/components/forms/Form';
import { PickerField } from '@/components/forms/PickerField';
import { Stack } from '@/components/layout/Stack';
import { hopLibrary, searchHops } from '@/libs/catalogue/hops';
import { searchStyles, styleLibrary } from '@/libs/catalogue/styles';
import { searchYeasts, yeastLibrary, yeastTitle } from '@/libs/catalogue/yeasts';
import { STATUSES, type Status } from '@/libs/records/batch';
import { capitalised, dotted } from '@/libs/text/words';

const STATUS_CHOICES = STATUSES.map((value) => ({ value, label: capitalised(value) }));

const styleChoices = (query: string): Choice<string>[] =>
  searchStyles(styleLibrary().items, query).map(({ id, name, code, category }) => ({
    value: id,
    label: name,
    caption: dotted(code, category),
  }));

const hopChoices = (query: string): Choice<string>[] =>
  searchHops(hopLibrary().items, query).map(({ id, name, origin, descriptors }) => ({
    value: id,
    label: name,
    caption: dotted(origin, descriptors.slice(0, 3).join(', ')),
  }));

const yeastChoices = (query: string): Choice<string>[] =>
  searchYeasts(yeastLibrary().items, query).map((yeast) => ({
    value: yeast.id,
    label: yeastTitle(yeast),
    caption: dotted(yeast.lab, yeast.type, yeast.form),
  }));

export function StatusField(): ReactNode {
  const { value, change } = useField<Status>('status');
  return (
    <PickerField
      label="Status"
      title="Status"
      text={capitalised(value)}
      choices={STATUS_CHOICES}
      chosen={[value]}
      onPick={change}
    />
  );
}

export function StyleField(): ReactNode {
  return <LinkField name="styleId" label="Style" search="Search styles" choices={styleChoices} />;
}

export function YeastField(): ReactNode {
  return <LinkField name="yeastId" label="Yeast" search="Search yeasts" choices={yeastChoices} />;
}

interface LinkProps {
  name: string;
  label: string;
  search: string;
  choices: (query: string) => Choice<string>[];
}

/** An optional link into a library. An id that the library lacks is shown as it is, and kept. */
function LinkField({ name, label, search, choices }: LinkProps): ReactNode {
  const { value, change } = useField<string | null>(name);
  const none = { value: null, label: `No ${label.toLowerCase()}` };
  return (
    <PickerField
      label={label}
      title={search}
      text={
        value === null
          ? undefined
          : (choices('').find((choice) => choice.value === value)?.label ?? value)
      }
      placeholder="Optional"
      choices={(query) => (value && !query ? [none, ...choices(query)] : choices(query))}
      chosen={[value]}
      onPick={change}
    />
  );
}

export function HopsField(): ReactNode {
  const { value: ids, change } = useField<string[]>('hopIds');
  const toggle = (id: string): void =>
    change(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  return (
    <Stack gap="xs">
      <PickerField
        label="Hops"
        title="Search hops"
        text={undefined}
        placeholder="Add a hop"
        choices={hopChoices}
        chosen={ids}
        onPick={toggle}
      />
      {ids.length > 0 && (
        <Chips>
          {ids.map((id) => (
            <Chip
              key={id}
              removable
              label={hopLibrary().find(id)?.name ?? id}
              onPress={() => toggle(id)}
            />
          ))}
        </Chips>
      )}
    </Stack>
  );
}
