import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '../services/types';
import { useUserScope } from '../session/contexts';
import { deriveRecordId } from '../sync/recordIds';
import {
  findPlannedMeal,
  joinPlannedMeals,
  type PlannedMeal,
  type SlotPosition,
} from '../utils/mealPlan';
import { useDateFormat } from './useLanguage';
import { useRecordActions, useRecords } from './useRecords';
import { useToast } from './useToast';

/** Undefined for an empty slot. */
type SlotContent = Pick<PlannedMeal, 'recipe' | 'remind'> | undefined;
type SlotChange = [SlotPosition, SlotContent];

export function usePlannedMeals(): readonly PlannedMeal[] {
  const slots = useRecords('plan-slots');
  const recipes = useRecords('recipes');
  return useMemo(() => joinPlannedMeals(slots, recipes), [recipes, slots]);
}

/** Returns a function that names a slot, for example "Tuesday, Jan 12, Dinner". */
export function useSlotLabel(): (position: SlotPosition) => string {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  return ({ date, meal }) =>
    t('plan.slot', {
      date: formatDate(date, 'monthDayWeekday'),
      meal: t(`common.meals.${meal}`),
    });
}

export function usePlanActions() {
  const { t } = useTranslation();
  const showToast = useToast();
  const formatSlot = useSlotLabel();
  const plannedMeals = usePlannedMeals();
  const writeSlots = useSlotWriter();
  const getContent = (position: SlotPosition): SlotContent =>
    findPlannedMeal(plannedMeals, position);

  async function writeWithUndo(
    changes: SlotChange[],
    message: string,
  ): Promise<void> {
    const inverseChanges = changes.map(([position]): SlotChange => [
      position,
      getContent(position),
    ]);
    if (await writeSlots(changes)) {
      const onPress = () => writeSlots(inverseChanges);
      showToast({ message, action: { label: t('common.undo'), onPress } });
    }
  }

  return {
    /** For an empty slot whose cell is on screen, which needs no confirmation. */
    fillSlot: (position: SlotPosition, recipe: Recipe) =>
      writeSlots([[position, { recipe, remind: false }]]),

    /** Replaces the slot's recipe, if it has one, and keeps its reminder. */
    assignRecipe(position: SlotPosition, recipe: Recipe) {
      const previous = getContent(position);
      return writeWithUndo(
        [[position, { recipe, remind: previous?.remind ?? false }]],
        previous
          ? t('plan.replaced', { title: previous.recipe.title })
          : t('plan.added', { slot: formatSlot(position) }),
      );
    },

    /** If `destination` is filled, the two meals swap. A reminder moves with its meal. */
    moveMeal(planned: PlannedMeal, destination: SlotPosition) {
      const displaced = getContent(destination);
      return writeWithUndo(
        [
          [destination, planned],
          [planned, displaced],
        ],
        displaced
          ? t('plan.swapped', { title: displaced.recipe.title })
          : t('plan.moved', { slot: formatSlot(destination) }),
      );
    },

    clearSlot: (planned: PlannedMeal) =>
      writeWithUndo([[planned, undefined]], t('plan.cleared')),

    setReminder: (planned: PlannedMeal, remind: boolean) =>
      writeSlots([[planned, { ...planned, remind }]]),
  };
}

/** The returned function resolves to whether every change reached the disk. */
function useSlotWriter(): (changes: SlotChange[]) => Promise<boolean> {
  const { userId } = useUserScope();
  const { saveRecord, deleteRecord } = useRecordActions('plan-slots');

  function writeSlot([{ date, meal }, content]: SlotChange): Promise<boolean> {
    const id = deriveRecordId(userId, date, meal);
    if (!content) {
      return deleteRecord(id);
    }
    const { recipe, remind } = content;
    return saveRecord({ id, date, meal, recipeId: recipe.id, remind });
  }
  return async changes =>
    (await Promise.all(changes.map(writeSlot))).every(Boolean);
}
