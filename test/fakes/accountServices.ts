export function createFakeAccountServices() {
  return {};
}
