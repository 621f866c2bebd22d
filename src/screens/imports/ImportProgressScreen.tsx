import { useIsFocused } from '@react-navigation/native';
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { Button } from '../../components/forms/Button';
import { ImportFailure } from '../../components/imports/ImportFailure';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { ImportStages } from '../../components/imports/ImportStages';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useImportJob } from '../../hooks/useImports';
import { usePullState } from '../../hooks/useRecords';
import type { MainScreenProps } from '../../navigation/types';

/** Long enough to see the last stage complete. */
const OPEN_RECIPE_DELAY_MS = 600;

export function ImportProgressScreen({
  navigation,
  route,
}: MainScreenProps<'ImportProgress'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { job, query } = useImportJob(route.params.jobId);
  const { pullChanges } = usePullState('recipes');
  const recipeId = job?.recipeId;

  useEffect(() => {
    if (!recipeId || !isFocused) {
      return;
    }
    void pullChanges();
    const timer = setTimeout(
      () => navigation.replace('RecipeDetail', { recipeId }),
      OPEN_RECIPE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocused, navigation, pullChanges, recipeId]);

  if (job?.status === 'failed') {
    return (
      <Screen>
        <StackHeader leading="close" title={t('imports.failedHeader')} />
        <ImportFailure job={job} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader leading="close" title={t('imports.progressTitle')} />
      <ScrollBody>
        {job && (
          <>
            {(!isOnline || query.isError) && (
              <Banner
                icon="cloud-off-outline"
                message={t('imports.offlineProgress')}
              />
            )}
            <ImportPreview job={job} />
            <ImportStages job={job} />
          </>
        )}
        {!job && <QueryPlaceholder query={query} />}
      </ScrollBody>
      <Footer>
        <Button
          variant="secondary"
          label={t('imports.continueLater')}
          onPress={navigation.goBack}
          style={layoutStyles.fill}
        />
      </Footer>
    </Screen>
  );
}
