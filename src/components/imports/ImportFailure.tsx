import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRetryImport } from '../../hooks/useImports';
import { useMainNavigation } from '../../navigation/types';
import type { ImportJob } from '../../services/types';
import { spacing } from '../../theme';
import { Banner } from '../feedback/Banner';
import { Button, type ButtonProps } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Footer, ScrollBody } from '../layout/Screen';
import { useWindowClass } from '../layout/useWindowClass';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ImportPreview } from './ImportPreview';
import { PhotoImportButton } from './PhotoImportButton';

type ImportError = NonNullable<ImportJob['error']>;
type Recovery = 'retry' | 'pasteText' | 'enterManually';

const TRANSIENT_ERRORS: ImportError[] = [
  'timeout',
  'source_unreachable',
  'internal_error',
];

/** The recovery most likely to work, which becomes the primary action. */
function selectRecovery(
  { canRetry, draft, platform }: ImportJob,
  error: ImportError,
): Recovery {
  if (TRANSIENT_ERRORS.includes(error)) {
    return canRetry ? 'retry' : 'enterManually';
  }
  const hasDraft = Boolean(draft?.ingredients.length || draft?.steps.length);
  return hasDraft || platform === 'photo' || platform === 'text'
    ? 'enterManually'
    : 'pasteText';
}

export function ImportFailure({ job }: { job: ImportJob }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const getErrorMessage = useErrorMessage();
  const { isNarrow } = useWindowClass();
  const retryImport = useRetryImport();
  const error = job.error ?? 'internal_error';
  const ingredientCount = job.draft?.ingredients.length ?? 0;
  const stepCount = job.draft?.steps.length ?? 0;
  const isPhotoUnreadable = job.platform === 'photo' && error === 'no_recipe';

  const primaryRecovery = selectRecovery(job, error);
  const { [primaryRecovery]: primaryButton, ...otherButtons } = {
    retry: {
      icon: 'refresh',
      label: t('common.retry'),
      isDisabled: !job.canRetry,
      isLoading: retryImport.isPending,
      onPress: () => retryImport.mutate(job.id),
    },
    pasteText: {
      icon: 'content-paste',
      label: t('imports.pasteText'),
      onPress: () => navigation.replace('PasteText', { failedJobId: job.id }),
    },
    enterManually: {
      icon: 'pencil-outline',
      label: t('imports.enterManually'),
      onPress: () => navigation.replace('RecipeEdit', { failedJob: job }),
    },
  } satisfies Record<Recovery, ButtonProps>;

  return (
    <>
      <ScrollBody>
        <ImportPreview job={job} />
        <Card role="alert" style={styles.explanation}>
          <Icon name="alert-circle-outline" size={28} color="primaryText" />
          <Text role="heading" variant="heading" align="center">
            {t(`imports.failures.${error}.title`)}
          </Text>
          <Text color="textSecondary" align="center">
            {isPhotoUnreadable
              ? t('imports.photoTip')
              : t(`imports.failures.${error}.message`)}
          </Text>
          {isPhotoUnreadable && (
            <PhotoImportButton
              label={t('imports.anotherPhoto')}
              variant="tonal"
              style={styles.photoButton}
            />
          )}
        </Card>
        {ingredientCount > 0 && (
          <Banner
            tone="success"
            icon="check"
            message={t('imports.draftIngredients', { count: ingredientCount })}
          />
        )}
        {stepCount > 0 && (
          <Banner
            tone="success"
            icon="check"
            message={t('imports.draftSteps', { count: stepCount })}
          />
        )}
        {!job.canRetry && (
          <Banner
            message={t('imports.attemptsUsed', { count: job.attemptCount })}
          />
        )}
      </ScrollBody>
      <Footer>
        <View style={[layoutStyles.fill, layoutStyles.stack]}>
          <FieldError
            message={
              retryImport.error ? getErrorMessage(retryImport.error) : undefined
            }
          />
          <View style={layoutStyles.row}>
            {Object.values<ButtonProps>(otherButtons).map(button => (
              <Button
                key={button.label}
                variant="secondary"
                size="small"
                {...button}
                icon={isNarrow ? undefined : button.icon}
                style={layoutStyles.sharedButton}
              />
            ))}
          </View>
          <Button {...primaryButton} />
        </View>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  photoButton: { alignSelf: 'stretch', marginTop: spacing.sm },
});
