import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLexicon } from '../../hooks/useLexicon';
import { useQuantityFormat } from '../../hooks/useQuantityFormat';
import type { UsedUpItems } from '../../hooks/useUsedUpItems';
import { Button } from '../forms/Button';
import { FoodChecklist } from '../fridge/FoodChecklist';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../modals/Sheet';
import { Text } from '../ui/Text';

/** Renders nothing if the fridge holds none of the recipe's ingredients. */
export function UsedUpField({ usedUpItems }: { usedUpItems: UsedUpItems }) {
  const { candidates, selectedItems, selectIds } = usedUpItems;
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const formatQuantities = useQuantityFormat();
  const [isOpen, setIsOpen] = useState(false);
  if (candidates.length === 0) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="fridge-outline"
        label={t(
          selectedItems.length > 0 ? 'fridge.usedUp' : 'diary.usedUp.question',
        )}
        value={selectedItems.map(({ name }) => name).join(', ') || undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('diary.usedUp.question')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => setIsOpen(false)}
            style={layoutStyles.fill}
          />
        }>
        <Text color="textSecondary">{t('diary.usedUp.message')}</Text>
        <FoodChecklist
          items={candidates.map(({ id, name, quantity, unit }) => ({
            key: id,
            name,
            food: lexicon.findFood(name),
            caption: formatQuantities([{ amount: quantity, unit }]),
          }))}
          checkedKeys={selectedItems.map(({ id }) => id)}
          onChange={selectIds}
        />
      </Sheet>
    </Card>
  );
}
