import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useFridgeActions } from '../../hooks/useFridgeActions';
import type { HandoffControls } from '../../hooks/useHandoff';
import {
  findReturnIndex,
  getOpenedItems,
  type Handoff,
} from '../../utils/handoff';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';
import { Illustration } from '../ui/Illustration';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { BoughtItemList } from './BoughtItemList';
import { HandoffStep } from './HandoffStep';

interface HandoffSheetProps {
  handoff: Handoff;
  controls: HandoffControls;
  /** Hides the sheet and keeps the position. */
  onPause(): void;
  onFinish(): void;
}

/** One sheet for the steps and the summary, because iOS cannot present a modal while it dismisses another. */
export function HandoffSheet({
  handoff,
  controls,
  onPause,
  onFinish,
}: HandoffSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { addBoughtItems } = useFridgeActions();
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const { index, items } = handoff;
  const currentItem = items[index];
  const retailer = t(`common.retailers.${handoff.retailer}`);
  const openedItems = getOpenedItems(handoff);
  const boughtItems = openedItems.filter(
    ({ key }) => !excludedKeys.includes(key),
  );

  function moveToIndex(newIndex: number): void {
    if (newIndex === items.length && openedItems.length === 0) {
      onFinish();
    } else {
      controls.saveHandoff({ ...handoff, index: newIndex });
    }
  }

  if (currentItem) {
    const footer = (
      <>
        <Button
          variant="secondary"
          label={t('cart.handoff.skip')}
          onPress={() => moveToIndex(index + 1)}
        />
        <Button
          icon={isOnline ? 'open-in-new' : 'wifi-off'}
          label={
            isOnline
              ? t('cart.handoff.open', { retailer })
              : t('cart.connectToShop')
          }
          isDisabled={!isOnline}
          onPress={() => controls.openCurrentItem(handoff)}
          style={layoutStyles.fill}
        />
      </>
    );
    return (
      <Sheet
        isVisible
        onClose={onPause}
        title={t('cart.handoff.title', { retailer })}
        titleTrailing={
          <Text variant="bodyStrong" color="textSecondary">
            {`${index + 1} / ${items.length}`}
          </Text>
        }
        footer={footer}>
        <ProgressBar
          label={t('cart.handoff.progress')}
          progress={(index + 1) / items.length}
        />
        <HandoffStep
          handoff={handoff}
          item={currentItem}
          onBack={() => moveToIndex(index - 1)}
          onStop={() => moveToIndex(items.length)}
        />
        <FieldError message={controls.error} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('cart.handoff.decline')}
        onPress={onFinish}
      />
      <Button
        label={t('cart.handoff.addToFridge')}
        isDisabled={boughtItems.length === 0}
        onPress={() => {
          onFinish();
          void addBoughtItems(boughtItems);
        }}
        style={layoutStyles.fill}
      />
    </>
  );
  return (
    <Sheet
      isVisible
      onClose={onPause}
      title={t('cart.handoff.doneTitle')}
      titleLeading={<Illustration name="shoppingBags" size={28} />}
      titleTrailing={
        <IconButton
          icon="undo"
          color="textSecondary"
          label={t('common.back')}
          onPress={() => moveToIndex(findReturnIndex(handoff))}
        />
      }
      footer={footer}>
      <Text color="textSecondary">
        {t('cart.handoff.doneMessage', { retailer })}
      </Text>
      <BoughtItemList
        items={openedItems}
        excludedKeys={excludedKeys}
        onChange={setExcludedKeys}
      />
    </Sheet>
  );
}
