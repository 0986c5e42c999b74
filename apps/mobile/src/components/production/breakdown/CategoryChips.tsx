import { BREAKDOWN_COLORS } from '@fanoos/design-tokens';
import { BREAKDOWN_CATEGORIES, type BreakdownCategory } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../ui/Chip';

export function CategoryChips({
  onChoose,
}: {
  onChoose: (category: BreakdownCategory) => void;
}): ReactElement {
  const { t } = useTranslation('production');
  return (
    <ChipGroup>
      {BREAKDOWN_CATEGORIES.map(category => (
        <Chip
          key={category}
          label={t(`categories.${category}`)}
          dotColor={BREAKDOWN_COLORS[category]}
          onPress={() => onChoose(category)}
        />
      ))}
    </ChipGroup>
  );
}
