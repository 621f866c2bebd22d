import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSentFeedback } from '../../hooks/useFeedback';
import { useDateFormat } from '../../hooks/useLanguage';
import { useMainNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { EmptyState } from '../feedback/EmptyState';
import { QueryPlaceholder } from '../feedback/QueryPlaceholder';
import { Button } from '../forms/Button';
import { Card } from '../layout/Card';
import { CardList } from '../layout/CardList';
import { layoutStyles } from '../layout/layoutStyles';
import { Footer } from '../layout/Screen';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

export function FeedbackHistory() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const formatDate = useDateFormat();
  const query = useSentFeedback();
  return (
    <>
      <CardList
        items={query.data ?? []}
        renderCard={({ category, text, createdAt }) => (
          <Card style={styles.card}>
            <View style={layoutStyles.row}>
              <Badge
                tone="primary"
                label={t(`profile.feedback.categories.${category}`)}
              />
              <Text variant="secondary" color="textSecondary">
                {formatDate(new Date(createdAt), 'fullDate')}
              </Text>
            </View>
            <Text>{text}</Text>
          </Card>
        )}
        emptyState={
          <QueryPlaceholder query={query}>
            <EmptyState
              illustration="memo"
              gradient="sky"
              title={t('profile.feedback.emptyTitle')}
              message={t('profile.feedback.emptyMessage')}
            />
          </QueryPlaceholder>
        }
      />
      <Footer>
        <Button
          icon="pencil-outline"
          label={t('profile.feedback.send')}
          onPress={() => navigation.navigate('Feedback')}
          style={layoutStyles.fill}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
