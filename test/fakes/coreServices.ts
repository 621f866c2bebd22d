import { createMemoryStorage } from './memoryStorage';

/** A request changes an undetermined `status` to `answer`. */
export function createFakePermission() {
  const permission = {
    status: 'undetermined',
    answer: 'granted',
    getStatus: async () => permission.status,
    request: jest.fn(async () => {
      if (permission.status === 'undetermined') {
        permission.status = permission.answer;
      }
      return permission.status;
    }),
  };
  return permission;
}

function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isOnline: true,
    setOnline(isOnline) {
      network.isOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
    socket: undefined,
    openSocket: () => (network.socket = { send: jest.fn(), close: jest.fn() }),
    /** Delivers a server event. */
    announceTopic: topic => network.socket.onmessage({ data: topic }),
  };
  return network;
}

function createFakeLinks() {
  const listeners = new Set();
  return {
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveUrl: url => listeners.forEach(listener => listener(url)),
  };
}

export function createFakeCoreServices(language) {
  return {
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    links: createFakeLinks(),
    clipboard: { readText: jest.fn(async () => '') },
    sharing: { shareText: jest.fn(async () => {}) },
    locale: {
      getLanguageTags: () => [language],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
