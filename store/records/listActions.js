import {randomUUID} from 'expo-crypto';
import {macroSchema} from '../../services/macros/macroSchema';
import {goalSchema} from '../../utils/awards/goals';
import {confirmDeletion} from '../useConfirmationStore';
import {
  deleteItem,
  saveItem,
  useGoalsStore,
  useMacrosStore,
} from './recordStores';

/** Resolves whether the user confirmed, and the item was therefore deleted. */
async function deleteAfterConfirmation(listStore, {id, name}) {
  const isConfirmed = await confirmDeletion(name);
  if (isConfirmed) {
    deleteItem(listStore, id);
  }
  return isConfirmed;
}

/** A `macro` without an `id` is added as a new one. */
export function saveMacro(macro) {
  const now = new Date().toISOString();
  saveItem(
    useMacrosStore,
    macroSchema.parse({
      id: randomUUID(),
      createdAt: now,
      ...macro,
      updatedAt: now,
    }),
  );
}

export function deleteMacro(macro) {
  return deleteAfterConfirmation(useMacrosStore, macro);
}

/** A `goal` without an `id` is added as a new one. */
export function saveGoal(goal) {
  saveItem(useGoalsStore, goalSchema.parse({id: randomUUID(), ...goal}));
}

export function deleteGoal(goal) {
  return deleteAfterConfirmation(useGoalsStore, goal);
}
