export function createFakeAccountServices() {
  return {
    openId: { requestIdToken: jest.fn(async () => 'id-token') },
    downloads: { shareDownload: jest.fn(async () => {}) },
  };
}
