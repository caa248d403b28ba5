import { useState, type ReactElement } from 'react';
import { RadioRow } from '../../../shared/components/ChoiceRows';
import type { IconName } from '../../../shared/components/Icon';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';

interface OptionRowProps<Value extends string> {
  label: string;
  icon: IconName;
  value: Value;
  options: { value: Value; label: string; description: string }[];
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value, and opens a sheet of its options. */
export function OptionRow<Value extends string>({
  label,
  icon,
  value,
  options,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow label={label} icon={icon} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <ModalSheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              label={option.label}
              description={option.description}
              isChecked={option === selectedOption}
              onSelect={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
