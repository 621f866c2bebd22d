import React from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Recipe } from '../../services/types';
import { isVideoPlatform } from '../../utils/recipeSource';
import { SourceButton } from './SourceButton';

interface SourceLinkProps {
  platform: Recipe['platform'];
  url: string;
  isLabelHidden?: boolean;
}

/** Opens the video or post that a recipe comes from. */
export function SourceLink({ platform, url, isLabelHidden }: SourceLinkProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <SourceButton
      role="link"
      platform={platform}
      label={t(
        isVideoPlatform(platform) ? 'recipes.openVideo' : 'recipes.openPost',
      )}
      isLabelHidden={isLabelHidden}
      trailingIcon="open-in-new"
      onPress={() => openUrl(url)}
    />
  );
}
