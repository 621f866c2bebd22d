import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LikedPostList } from '../../components/feed/LikedPostList';
import { SyncBanner } from '../../components/feedback/SyncBanner';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { ImportHistory } from '../../components/imports/ImportHistory';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { FeedbackHistory } from '../../components/profile/FeedbackHistory';
import { PostHistory } from '../../components/profile/PostHistory';
import { spacing } from '../../theme';

const CONTENT_BY_TAB = {
  imports: ImportHistory,
  posts: PostHistory,
  likes: LikedPostList,
  feedback: FeedbackHistory,
};

type Tab = keyof typeof CONTENT_BY_TAB;

export function ActivityScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('imports');
  const tabOptions = (Object.keys(CONTENT_BY_TAB) as Tab[]).map(value => ({
    value,
    label: t(`profile.activity.${value}`),
  }));
  const Content = CONTENT_BY_TAB[tab];
  return (
    <Screen>
      <StackHeader title={t('profile.activity.title')} />
      <View style={styles.tabs}>
        <SegmentedControl
          variant="underline"
          options={tabOptions}
          value={tab}
          onChange={setTab}
        />
      </View>
      {/* The list of likes has a banner of its own. */}
      {tab !== 'likes' && <SyncBanner entity="diary-entries" />}
      <Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
