import { type ReactElement, useState } from 'react';
import type { Choice } from './ChoiceChips';
import { Row, type RowLabel } from './Row';
import { Sheet } from './Sheet';
import { SheetRows } from './SheetRows';
import { ToggleRow } from './ToggleRow';

/** A row that shows the chosen option and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  icon,
  title,
  options,
  value,
  labelOf,
  onChange,
}: Choice<Value> & Omit<RowLabel, 'detail'>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function choose(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        detail={labelOf(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetRows>
          {options.map(option => (
            <ToggleRow
              key={String(option)}
              role="radio"
              title={labelOf(option)}
              isOn={option === value}
              onChange={() => choose(option)}
            />
          ))}
        </SheetRows>
      </Sheet>
    </>
  );
}
