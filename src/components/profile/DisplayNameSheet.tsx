import { yupResolver } from '@hookform/resolvers/yup';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { limits } from '../../services/limits';
import { createTextSchema } from '../../utils/textSchema';
import { Button } from '../forms/Button';
import { FormTextField } from '../forms/FormTextField';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';
import { Text } from '../ui/Text';

export function DisplayNameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const updateProfile = useUpdateProfile();
  const schema = object({
    displayName: createTextSchema(
      t,
      limits.PatchedProfileRequest.displayName.maxLength,
    )
      .trim()
      .required(t('profile.displayNameRequired')),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: useProfile().displayName },
    resolver: yupResolver(schema),
  });
  const saveName = handleSubmit(changes =>
    updateProfile.mutate(changes, { onSuccess: onClose }),
  );
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('profile.displayName')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={updateProfile.isPending}
          onPress={saveName}
          style={layoutStyles.fill}
        />
      }>
      <FormTextField
        control={control}
        name="displayName"
        autoFocus
        isLabelHidden
        label={t('profile.displayName')}
        error={
          updateProfile.error ? getErrorMessage(updateProfile.error) : undefined
        }
        enterKeyHint="done"
        onSubmitEditing={updateProfile.isPending ? undefined : () => saveName()}
      />
      <Text variant="secondary" color="textSecondary">
        {t('profile.displayNameHint')}
      </Text>
    </Sheet>
  );
}
