import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../src/components/ui/Chip';
import { SectionLabel } from '../../src/components/ui/SectionLabel';

interface DevSwitchProps<Option extends string> {
  label: string;
  options: readonly Option[];
  initialValue: Option;
  onChange: (option: Option) => void;
}

export function DevSwitch<Option extends string>({
  label,
  options,
  initialValue,
  onChange,
}: DevSwitchProps<Option>): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => {
              setValue(option);
              onChange(option);
            }}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
