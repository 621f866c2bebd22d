import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useDevice } from '../../device/DeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStartImport } from '../../hooks/useImportQueue';
import { useMainNavigation } from '../../navigation/types';
import { getErrorCode } from '../../services/errors';
import { limits } from '../../services/limits';
import { createStyles, spacing } from '../../theme';
import { formatInteger } from '../../utils/quantities';
import { containsLink } from '../../utils/sharedText';
import { Button } from '../forms/Button';
import { IconButton } from '../forms/IconButton';
import { TextField } from '../forms/TextField';
import { layoutStyles } from '../layout/layoutStyles';

export function LinkField() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const navigation = useMainNavigation();
  const getErrorMessage = useErrorMessage();
  const startImport = useStartImport();
  const [link, setLink] = useState('');
  const [inputError, setInputError] = useState<string>();
  const isEmpty = link.trim() === '';

  function changeLink(text: string): void {
    setLink(text);
    setInputError(undefined);
    startImport.reset();
  }

  /** Several lines without a link are taken for the recipe's text. */
  async function pasteLink(): Promise<void> {
    const text = (await clipboard.readText().catch(() => '')).trim();
    if (text.includes('\n') && !containsLink(text)) {
      navigation.navigate('PasteText', { text });
      return;
    }
    // The field has one line, and would otherwise join a link with the first word after it.
    changeLink(text.replace(/\s+/g, ' '));
    setInputError(text === '' ? t('imports.clipboardEmpty') : undefined);
  }

  function submitLink(): void {
    const { maxLength } = limits.CreateImportRequest.url;
    if (isEmpty || link.length > maxLength) {
      setInputError(
        isEmpty
          ? t('errors.link_missing')
          : t('common.tooLong', { max: formatInteger(maxLength) }),
      );
      return;
    }
    Keyboard.dismiss();
    startImport.mutate(
      { url: link },
      {
        onSuccess(job) {
          setLink('');
          if (job) {
            navigation.navigate('ImportProgress', { jobId: job.id });
          }
        },
      },
    );
  }

  return (
    <View style={layoutStyles.stack}>
      <TextField
        isLabelHidden
        icon={isEmpty ? 'link-variant' : undefined}
        label={t('imports.link')}
        value={link}
        onChangeText={changeLink}
        onSubmitEditing={startImport.isPending ? undefined : submitLink}
        error={
          startImport.error ? getErrorMessage(startImport.error) : inputError
        }
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        inputMode="url"
        enterKeyHint="go"
        boxStyle={styles.field}
        trailing={
          <>
            {!isEmpty && (
              <IconButton
                icon="close-circle"
                iconSize={18}
                color="textSecondary"
                label={t('common.clear')}
                isDisabled={startImport.isPending}
                onPress={() => changeLink('')}
              />
            )}
            <Button
              size="small"
              label={t(isEmpty ? 'imports.paste' : 'imports.submit')}
              isLoading={startImport.isPending}
              onPress={isEmpty ? pasteLink : submitLink}
              style={styles.fieldButton}
            />
          </>
        }
      />
      {['source_unsupported', 'link_missing'].includes(
        getErrorCode(startImport.error),
      ) && (
        <Button
          variant="surface"
          size="small"
          icon="content-paste"
          label={t('imports.pasteTextInstead')}
          onPress={() => navigation.navigate('PasteText')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { backgroundColor: colors.surface },
  fieldButton: {
    margin: spacing.xs,
    marginLeft: 0,
    paddingHorizontal: spacing.lg,
  },
}));
