import { AppState, Linking, Platform } from 'react-native';

import { createLinks } from '../../src/device/native/links';
import { parseSharedText } from '../../src/utils/sharedText';

const QUEUE_DIRECTORY = '/group.app.sokuri/ShareQueue';
const mockTextByPath = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  pathForGroup: async group => `/${group}`,
  mkdir: async () => {},
  readdir: async directory =>
    [...mockTextByPath.keys()].map(path => path.replace(`${directory}/`, '')),
  readFile: async path => mockTextByPath.get(path),
  unlink: async path => mockTextByPath.delete(path),
}));

const listenersByEvent = { url: new Set(), change: new Set() };

function addEventListener(event, listener) {
  listenersByEvent[event].add(listener);
  return { remove: () => listenersByEvent[event].delete(listener) };
}

function emitEvent(event, payload) {
  listenersByEvent[event].forEach(listener => listener(payload));
}

function subscribeToTexts(links) {
  const texts = [];
  const unsubscribe = links.subscribe(url => texts.push(parseSharedText(url)));
  return { texts, unsubscribe };
}

const flushPromises = () => jest.runAllTimersAsync();

beforeEach(() => {
  mockTextByPath.clear();
  Object.values(listenersByEvent).forEach(listeners => listeners.clear());
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation(addEventListener);
  AppState.addEventListener.mockImplementation(addEventListener);
});

describe('on Android', () => {
  const createShareUrl = id => `sokuri://import?text=kimchi&id=${id}`;

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('the share that launched the app reaches only the first subscriber', async () => {
    Linking.getInitialURL.mockResolvedValue(createShareUrl(1));
    const links = createLinks();
    const first = subscribeToTexts(links);
    await flushPromises();
    first.unsubscribe();

    const second = subscribeToTexts(links);
    await flushPromises();

    expect([first.texts, second.texts]).toEqual([['kimchi'], []]);
  });

  test('a subscriber that leaves before delivery does not consume the share', async () => {
    Linking.getInitialURL.mockResolvedValue(createShareUrl(1));
    const links = createLinks();
    const first = subscribeToTexts(links);
    first.unsubscribe();

    const second = subscribeToTexts(links);
    await flushPromises();

    expect([first.texts, second.texts]).toEqual([[], ['kimchi']]);
  });

  test('a share that is reported as an event and as the initial URL arrives once', async () => {
    Linking.getInitialURL.mockResolvedValue(createShareUrl(1));
    const { texts } = subscribeToTexts(createLinks());

    emitEvent('url', { url: createShareUrl(1) });
    await flushPromises();

    expect(texts).toEqual(['kimchi']);
  });

  test('the same text arrives again when it launches a new activity', async () => {
    const links = createLinks();
    const first = subscribeToTexts(links);
    emitEvent('url', { url: createShareUrl(1) });
    first.unsubscribe();

    Linking.getInitialURL.mockResolvedValue(createShareUrl(2));
    const second = subscribeToTexts(links);
    await flushPromises();

    expect(second.texts).toEqual(['kimchi']);
  });
});

describe('on iOS', () => {
  const queueText = (fileName, text) =>
    mockTextByPath.set(`${QUEUE_DIRECTORY}/${fileName}`, text);

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('queued texts arrive at launch, oldest first', async () => {
    queueText('2000-A.txt', 'second');
    queueText('1000-B.txt', 'first');

    const { texts } = subscribeToTexts(createLinks());
    await flushPromises();

    expect(texts).toEqual(['first', 'second']);
  });

  test('a text with URL syntax arrives unchanged', async () => {
    const text = '김치찌개 100% + 🍲\nhttps://example.com/?a=1&text=2#3';
    queueText('1000-A.txt', text);

    const { texts } = subscribeToTexts(createLinks());
    await flushPromises();

    expect(texts).toEqual([text]);
  });

  test('a text that is queued in the background arrives once, despite repeated activation', async () => {
    const { texts } = subscribeToTexts(createLinks());
    await flushPromises();
    queueText('1000-A.txt', 'kimchi');

    emitEvent('change', 'active');
    emitEvent('change', 'active');
    await flushPromises();

    expect(texts).toEqual(['kimchi']);
  });

  test('a subscriber that leaves before delivery does not consume the queue', async () => {
    queueText('1000-A.txt', 'kimchi');
    const links = createLinks();
    const first = subscribeToTexts(links);
    first.unsubscribe();

    const second = subscribeToTexts(links);
    await flushPromises();

    expect([first.texts, second.texts]).toEqual([[], ['kimchi']]);
  });

  test('a partly written file is not delivered', async () => {
    queueText('1000-A.txt.sb-1234', 'kim');

    const { texts } = subscribeToTexts(createLinks());
    await flushPromises();

    expect(texts).toEqual([]);
  });
});
