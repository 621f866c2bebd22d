import { deriveRecordId } from '../src/sync/recordIds';
import { buildPlanSlot, USER_ID } from './factories';
import { createFakeDevice } from './fakes/device';
import { FakeServer } from './fakes/FakeServer';
import { pressTab, renderApp } from './renderApp';

/** A slot with the id that the app derives for its date and meal. */
export function buildFilledSlot(recipe, date, meal, remind = false) {
  const id = deriveRecordId(USER_ID, date, meal);
  return buildPlanSlot({ id, date, meal, remind, recipeId: recipe.id });
}

/** Opens the Plan tab. `permission` is the status of the notification permission. */
export async function openPlan({
  recipes = [],
  slots = [],
  profile = {},
  permission = 'granted',
  language = 'en',
  records = {},
} = {}) {
  const server = new FakeServer({ recipes, 'plan-slots': slots, ...records });
  Object.assign(server.profile, profile);
  const device = createFakeDevice({ language });
  device.notifications.permission.status = permission;
  const app = await renderApp({ server, device });
  await pressTab(language === 'ko' ? '식단' : 'Plan');
  return { ...app, notifications: device.notifications };
}
