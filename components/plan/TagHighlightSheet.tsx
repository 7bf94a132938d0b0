import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipLayouts';
import { Sheet } from '@/components/ui/Sheet';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { countGuestsByTagId, getSortedTags } from '@/lib/seating/queries';
import { formatCount, formatNumber } from '@/lib/text/formatText';

interface TagHighlightSheetProps {
  state: PlanState;
  onClose: () => void;
}

export function TagHighlightSheet({ state, onClose }: TagHighlightSheetProps): ReactElement {
  const { seatingPlan, activeTag, setActiveTagId } = state;
  const guestCountByTagId = countGuestsByTagId(seatingPlan, Object.values(seatingPlan.guests));
  return (
    <Sheet title="Highlight a tag" subtitle="See where these guests sit" onClose={onClose}>
      <ChipGroup>
        {getSortedTags(seatingPlan).map((tag) => {
          const guestCount = guestCountByTagId[tag.id] ?? 0;
          return (
            <Chip
              key={tag.id}
              label={`${tag.name} ${formatNumber(guestCount)}`}
              accessibilityLabel={`${tag.name}, ${formatCount(guestCount, 'guest')}`}
              dotColor={tag.colour}
              isSelected={tag === activeTag}
              onPress={() => {
                setActiveTagId(tag === activeTag ? null : tag.id);
                onClose();
              }}
            />
          );
        })}
      </ChipGroup>
    </Sheet>
  );
}
