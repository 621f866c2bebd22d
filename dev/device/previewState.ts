/** The state of the simulated phone, in localStorage under `preview.<name>`, where end-to-end flows read and set it. */
import type { Permission, PermissionStatus } from '../../src/device/types/core';

export function readPreviewState<Value>(
  name: string,
  defaultValue: Value,
): Value {
  const json = localStorage.getItem(`preview.${name}`);
  return json === null ? defaultValue : JSON.parse(json);
}

export function writePreviewState(name: string, value: unknown): void {
  localStorage.setItem(`preview.${name}`, JSON.stringify(value));
}

/** A request is granted unless `preview.permission.<name>` already holds an answer. */
export function createPreviewPermission(name: string): Permission {
  const readStatus = () =>
    readPreviewState<PermissionStatus>(`permission.${name}`, 'undetermined');
  return {
    getStatus: async () => readStatus(),
    async request() {
      if (readStatus() === 'undetermined') {
        writePreviewState(`permission.${name}`, 'granted');
      }
      return readStatus();
    },
  };
}
