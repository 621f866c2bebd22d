import type { HttpClient } from './httpClient';
import type { paths } from './schema';

type JsonBody<Message extends { content: { 'application/json': unknown } }> =
  Message['content']['application/json'];
type EntityOfPath<Path> = Path extends `/sync/${infer Name}` ? Name : never;

export type Entity = EntityOfPath<keyof paths>;
export type PullResult<E extends Entity> = JsonBody<
  paths[`/sync/${E}`]['get']['responses'][200]
>;
export type PushRequest<E extends Entity> = JsonBody<
  paths[`/sync/${E}`]['put']['requestBody']
>;
export type PushResult<E extends Entity> = JsonBody<
  paths[`/sync/${E}`]['put']['responses'][200]
>;
export type RecordOf<E extends Entity> = PullResult<E>['records'][number];

/** In push order: an entity follows the entities that it refers to. */
export const ENTITIES = [
  'recipes',
  'fridge-items',
  'plan-slots',
  'diary-entries',
  'brand-prefs',
  'cart-handoffs',
] as const satisfies Entity[];

export async function fetchChanges(
  http: HttpClient,
  entity: Entity,
  since: string | undefined,
  signal: AbortSignal,
): Promise<PullResult<Entity>> {
  return (await http.get(`/sync/${entity}`, { params: { since }, signal }))
    .data;
}

export async function sendChanges(
  http: HttpClient,
  entity: Entity,
  request: PushRequest<Entity>,
  signal: AbortSignal,
): Promise<PushResult<Entity>> {
  return (await http.put(`/sync/${entity}`, request, { signal })).data;
}
