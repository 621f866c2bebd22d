import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLexicon } from '../../hooks/useLexicon';
import { useQuantityFormat } from '../../hooks/useQuantityFormat';
import { sizes, spacing } from '../../theme';
import type { Handoff, HandoffItem } from '../../utils/handoff';
import { Button } from '../forms/Button';
import { layoutStyles } from '../layout/layoutStyles';
import { getFoodIllustration } from '../ui/FoodTile';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface HandoffStepProps {
  handoff: Handoff;
  item: HandoffItem;
  onBack(): void;
  onStop(): void;
}

/** The current `item` of a handoff, between the previous and the next one. */
export function HandoffStep({
  handoff,
  item,
  onBack,
  onStop,
}: HandoffStepProps) {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const formatQuantities = useQuantityFormat();
  const previousItem = handoff.items[handoff.index - 1];
  const nextItem = handoff.items[handoff.index + 1];
  const quantity = formatQuantities(item.purchase);
  const caption = [
    !item.query.includes(item.name) && item.name,
    quantity && t('cart.handoff.need', { quantity }),
  ];
  return (
    <>
      <View style={layoutStyles.row}>
        <Text
          variant="secondary"
          color="textSecondary"
          style={layoutStyles.fill}>
          {t('cart.handoff.hint')}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('cart.handoff.stop')}
          onPress={onStop}
          style={styles.stop}
        />
      </View>
      <View aria-live="polite" style={styles.item}>
        <Illustration
          name={getFoodIllustration(lexicon.getFood(item.key))}
          size={88}
        />
        <Text variant="heading" align="center" style={styles.query}>
          {item.query}
        </Text>
        <Text color="textSecondary" align="center">
          {caption.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.neighbors}>
        {previousItem && (
          <Touchable
            aria-label={t('cart.handoff.previous', { name: previousItem.name })}
            onPress={onBack}
            style={styles.back}>
            <Icon name="chevron-left" size={20} color="textSecondary" />
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              style={layoutStyles.shrink}>
              {previousItem.name}
            </Text>
            {previousItem.isOpened && (
              <Icon name="check-circle" size={16} color="successText" />
            )}
          </Touchable>
        )}
        <Text
          variant="secondary"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          style={layoutStyles.fill}>
          {nextItem
            ? t('cart.handoff.next', { name: nextItem.name })
            : t('cart.handoff.last')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: spacing.xs },
  stop: { marginRight: -spacing.md },
  query: { marginTop: spacing.sm },
  neighbors: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  back: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
