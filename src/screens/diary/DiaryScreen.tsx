import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cookbook } from '../../components/diary/Cookbook';
import { DiaryCalendar } from '../../components/diary/DiaryCalendar';
import {
  CalendarSkeleton,
  PhotoGridSkeleton,
} from '../../components/diary/DiarySkeletons';
import { PhotoGrid } from '../../components/diary/PhotoGrid';
import { PullPlaceholder } from '../../components/feedback/PullPlaceholder';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/forms/FloatingButton';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { TabHeader } from '../../components/layout/Header';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { SplitCardSkeleton } from '../../components/recipe/SplitCard';
import { useDiaryEntries } from '../../hooks/useDiary';
import { usePullState } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useMainNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import type { CalendarDate } from '../../utils/dates';

const VIEWS = ['calendar', 'photos', 'cookbook'] as const;
const SKELETON_BY_VIEW = {
  calendar: <CalendarSkeleton />,
  photos: <PhotoGridSkeleton />,
  cookbook: <SplitCardSkeleton />,
};

export function DiaryScreen() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const entries = useDiaryEntries();
  const { isFirstPull, hasFirstPullFailed } = usePullState('diary-entries');
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  // Null follows `today` across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const cookedOn =
    view === 'calendar' && selectedDate < today ? selectedDate : today;

  const contentByView = {
    calendar: (
      <DiaryCalendar
        entries={entries}
        selectedDate={selectedDate}
        onSelectDate={date => setChosenDate(date === today ? null : date)}
      />
    ),
    photos: <PhotoGrid entries={entries} />,
    cookbook: <Cookbook />,
  };

  return (
    <Screen>
      <TabHeader title={t('diary.title')} />
      <SyncBanner entity="diary-entries" />
      <View style={styles.views}>
        <SegmentedControl
          options={VIEWS.map(value => ({
            value,
            label: t(`diary.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </View>
      {isFirstPull || hasFirstPullFailed ? (
        <ScrollBody contentContainerStyle={styles.placeholder}>
          <PullPlaceholder
            entity="diary-entries"
            skeleton={SKELETON_BY_VIEW[view]}
          />
        </ScrollBody>
      ) : (
        contentByView[view]
      )}
      <FloatingButton
        label={t('diary.add')}
        onPress={() => navigation.navigate('DiaryEntry', { cookedOn })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  placeholder: {
    paddingTop: spacing.sm,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
