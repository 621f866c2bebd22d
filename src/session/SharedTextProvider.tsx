import React, {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { useDevice } from '../device/DeviceServices';
import { createTaskQueue } from '../utils/createTaskQueue';
import { parseSharedText } from '../utils/sharedText';
import { SharedTextContext } from './contexts';

const STORAGE_KEY = 'sharedTexts';

/** Holds text from the share sheet until the import queue takes it, which may be after a sign-in or a restart. */
export function SharedTextProvider({ children }: PropsWithChildren) {
  const { links, storage } = useDevice();
  const [texts, setTexts] = useState<string[]>([]);

  const updateTexts = useMemo(() => {
    const enqueue = createTaskQueue();
    return (update: (storedTexts: string[]) => string[]) =>
      enqueue(async () => {
        const nextTexts = update(
          JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'),
        );
        setTexts(nextTexts);
        await storage.setItem(STORAGE_KEY, JSON.stringify(nextTexts));
      });
  }, [storage]);

  useEffect(() => {
    void updateTexts(storedTexts => storedTexts);
    return links.subscribe(url => {
      const text = parseSharedText(url);
      if (text) {
        void updateTexts(storedTexts => [...new Set([...storedTexts, text])]);
      }
    });
  }, [links, updateTexts]);

  const sharedText = useMemo(
    () => ({
      nextText: texts[0],
      removeText: (text: string) =>
        updateTexts(storedTexts => storedTexts.filter(other => other !== text)),
    }),
    [texts, updateTexts],
  );
  return <SharedTextContext value={sharedText}>{children}</SharedTextContext>;
}
