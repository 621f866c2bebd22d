import { useAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceServices';
import { limits } from '../services/limits';
import type { Retailer } from '../services/types';
import { handoffAtom } from '../store/shopping';
import { createRecordId } from '../sync/recordIds';
import {
  getOpenedItems,
  markCurrentItemOpened,
  type Handoff,
  type HandoffItem,
} from '../utils/handoff';
import { buildSearchUrl } from '../utils/retailers';
import { useRecordActions } from './useRecords';

export type HandoffControls = ReturnType<typeof useHandoff>;

export function useHandoff() {
  const [handoff, setHandoff] = useAtom(handoffAtom);
  const [error, setError] = useState<string>();
  const { links } = useDevice();
  const { saveRecord } = useRecordActions('cart-handoffs');
  const { t } = useTranslation();

  function saveHandoff(changedHandoff: Handoff | null): void {
    setError(undefined);
    setHandoff(changedHandoff).catch(() => setError(t('errors.storage')));
  }

  /** Updates the record after every item, because the user may never return from the retailer. */
  function logHandoff(changedHandoff: Handoff): Promise<boolean> {
    const { id, retailer, createdAt } = changedHandoff;
    const items = getOpenedItems(changedHandoff)
      .map(({ query }) => query)
      .slice(0, limits.CartHandoffRequest.items.maxItems);
    return saveRecord({ id, retailer, createdAt, items });
  }

  async function openCurrentItem(current: Handoff): Promise<void> {
    const query = current.items[current.index]?.query ?? '';
    try {
      await links.openUrl(buildSearchUrl(current.retailer, query));
    } catch {
      setError(t('errors.openLink'));
      return;
    }
    const advancedHandoff = markCurrentItemOpened(current);
    saveHandoff(advancedHandoff);
    await logHandoff(advancedHandoff);
  }

  return {
    handoff,
    error,
    openCurrentItem,
    saveHandoff,
    /** Replaces any handoff in progress, and opens the first item. */
    startHandoff(retailer: Retailer, items: HandoffItem[]): Promise<void> {
      const newHandoff = {
        id: createRecordId(),
        createdAt: new Date().toISOString(),
        retailer,
        items,
        index: 0,
      };
      saveHandoff(newHandoff);
      return openCurrentItem(newHandoff);
    },
  };
}
