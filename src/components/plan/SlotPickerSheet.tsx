import React, { useState } from 'react';

import { usePlannedMeals } from '../../hooks/usePlan';
import { useToday } from '../../hooks/useToday';
import {
  findPlannedMeal,
  isSamePosition,
  type SlotPosition,
} from '../../utils/mealPlan';
import { Sheet } from '../modals/Sheet';
import { Text } from '../ui/Text';
import { SlotCell } from './SlotCell';
import { WeekGrid } from './WeekGrid';
import { WeekNavigator } from './WeekNavigator';

interface SlotPickerSheetProps {
  title: string;
  hint: string;
  /** The slot of a meal that is being moved. Its week opens first, and it cannot be selected. */
  origin?: SlotPosition;
  onSelect(position: SlotPosition): void;
  onClose(): void;
}

/** Open while it is mounted. Closes when a slot is selected. */
export function SlotPickerSheet({
  title,
  hint,
  origin,
  onSelect,
  onClose,
}: SlotPickerSheetProps) {
  const plannedMeals = usePlannedMeals();
  const today = useToday();
  const [week, setWeek] = useState(origin?.date ?? today);
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <Text variant="secondary" color="textSecondary">
        {hint}
      </Text>
      <WeekNavigator week={week} onChange={setWeek} />
      <WeekGrid
        week={week}
        renderSlot={position => (
          <SlotCell
            position={position}
            planned={findPlannedMeal(plannedMeals, position)}
            isDisabled={origin && isSamePosition(origin, position)}
            onPress={() => {
              onClose();
              onSelect(position);
            }}
          />
        )}
      />
    </Sheet>
  );
}
