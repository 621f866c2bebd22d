import React, { type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalPhoto } from '../../services/mediaService';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  type ColorName,
} from '../../theme';
import { IconButton } from '../forms/IconButton';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Cover } from '../media/Cover';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface ImportRowProps {
  recordId: string;
  title: string;
  mediaKey: string | null;
  localPhoto?: LocalPhoto;
  status?: { label: string; color: ColorName };
  onPress?(): void;
  onRemove?(): void;
}

/** `children` go under the title. */
export function ImportRow({
  recordId,
  title,
  mediaKey,
  localPhoto,
  status,
  onPress,
  onRemove,
  children,
}: PropsWithChildren<ImportRowProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const Content = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Content
        onPress={onPress}
        style={[styles.content, onRemove && styles.removableContent]}>
        <Cover
          recordId={recordId}
          title={title}
          mediaKey={mediaKey}
          localPhoto={localPhoto}
          illustrationSize={28}
          style={styles.cover}
        />
        <View style={styles.details}>
          <View style={layoutStyles.row}>
            <Text variant="label" numberOfLines={1} style={layoutStyles.fill}>
              {title}
            </Text>
            {status && (
              <Text variant="badge" color={status.color}>
                {status.label}
              </Text>
            )}
          </View>
          {children}
        </View>
      </Content>
      {onRemove && (
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={t('imports.remove', { title })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  removableContent: { paddingRight: 0 },
  cover: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  details: { flex: 1, gap: 6 },
}));
