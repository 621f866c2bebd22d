import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntryPhoto } from '../../hooks/useEntryPhoto';
import type { DiaryEntry } from '../../services/types';
import { createStyles, radius, spacing } from '../../theme';
import { Button } from '../forms/Button';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Cover } from '../media/Cover';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TransferBar } from './TransferBar';

interface PhotoFieldProps {
  entry: DiaryEntry;
  photo: EntryPhoto;
}

export function PhotoField({ entry, photo }: PhotoFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { source } = photo;
  const hasPhoto = Boolean(photo.localPhoto ?? photo.mediaKey);
  return (
    <View style={layoutStyles.stack}>
      {hasPhoto ? (
        <ChosenPhoto entry={entry} photo={photo} />
      ) : (
        <Touchable
          disabled={source.isBusy}
          onPress={source.openLibrary}
          style={styles.invitation}>
          <Illustration name="camera" size={56} />
          <Text variant="label" color="primaryText" align="center">
            {t('diary.form.addPhoto')}
          </Text>
        </Touchable>
      )}
      <View style={styles.sources}>
        <Button
          variant="secondary"
          size="small"
          icon="image-outline"
          label={t(hasPhoto ? 'diary.form.replace' : 'diary.form.library')}
          isLoading={source.isBusy}
          onPress={source.openLibrary}
          style={layoutStyles.fill}
        />
        <Button
          variant="secondary"
          size="small"
          icon="camera-outline"
          label={t(hasPhoto ? 'diary.form.retake' : 'diary.form.camera')}
          isDisabled={source.isBusy}
          onPress={source.openCamera}
          style={layoutStyles.fill}
        />
      </View>
      <PhotoSourceSheet
        source={source}
        alternative={{
          label: t(hasPhoto ? 'diary.form.keepPhoto' : 'diary.form.skipPhoto'),
        }}
      />
    </View>
  );
}

function ChosenPhoto({ entry, photo }: PhotoFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Cover
      recordId={entry.id}
      title={entry.dishName}
      mediaKey={photo.mediaKey}
      mediaSize="display"
      localPhoto={photo.localPhoto}
      illustrationSize={112}
      style={styles.cover}>
      <View style={styles.removal}>
        <IconButton
          variant="overlay"
          icon="trash-can-outline"
          iconSize={20}
          label={t('diary.form.removePhoto')}
          onPress={photo.removePhoto}
        />
      </View>
      {photo.localPhoto && (
        <TransferBar photo={photo.localPhoto} onCancel={photo.cancelUpload} />
      )}
    </Cover>
  );
}

const useStyles = createStyles(({ colors }) => ({
  invitation: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  cover: { aspectRatio: 3 / 2, borderRadius: radius.card },
  removal: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  sources: { flexDirection: 'row', gap: spacing.sm },
}));
