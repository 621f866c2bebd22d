import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProviders, useSocialSignIn } from '../../hooks/useSignIn';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { layoutStyles } from '../layout/layoutStyles';

/** One button for each provider that the server has configured, which by default is none. */
export function SocialSignIn() {
  const { t } = useTranslation();
  const providers = useProviders();
  const signIn = useSocialSignIn();
  if (providers.length === 0) {
    return null;
  }
  return (
    <View style={layoutStyles.stack}>
      {providers.map(provider => (
        <Button
          key={provider.id}
          variant="secondary"
          label={t('auth.continueWith', { provider: provider.name })}
          isLoading={signIn.isPending && signIn.variables.id === provider.id}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <FieldError
        message={signIn.isError ? t('errors.social_sign_in_failed') : undefined}
      />
    </View>
  );
}
