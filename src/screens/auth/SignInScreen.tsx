import { yupResolver } from '@hookform/resolvers/yup';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { SocialSignIn } from '../../components/auth/SocialSignIn';
import { WelcomeArtwork } from '../../components/auth/WelcomeArtwork';
import { Button } from '../../components/forms/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSendCode } from '../../hooks/useSignIn';
import type { AuthScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { normalizeText } from '../../utils/text';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendCode();
  const schema = object({
    email: string()
      .transform(normalizeText)
      .email(t('auth.emailInvalid'))
      .required(t('auth.emailInvalid')),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { email: '' },
    resolver: yupResolver(schema),
  });

  const submitEmail = handleSubmit(({ email }) =>
    sendCode.mutate(email, {
      onSuccess: () => navigation.navigate('VerifyCode', { email }),
    }),
  );

  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.body}>
        <WelcomeArtwork />
        <View style={styles.group}>
          <Text role="heading" variant="display">
            {t('auth.headline')}
          </Text>
          <Text color="textSecondary">{t('auth.tagline')}</Text>
        </View>
        <View style={styles.group}>
          <FormTextField
            control={control}
            name="email"
            isLabelHidden
            icon="email-outline"
            label={t('auth.email')}
            error={sendCode.error ? getErrorMessage(sendCode.error) : undefined}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            onSubmitEditing={
              sendCode.isPending ? undefined : () => submitEmail()
            }
          />
          <Button
            label={t('auth.sendCode')}
            isLoading={sendCode.isPending}
            onPress={submitEmail}
          />
          <Text variant="secondary" color="textSecondary" align="center">
            {t('auth.noPassword')}
          </Text>
        </View>
        <SocialSignIn />
        <Button
          variant="text"
          size="small"
          label={t('profile.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
          style={styles.privacy}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xl, paddingTop: spacing.gutter },
  privacy: { alignSelf: 'center', marginTop: 'auto' },
  group: { gap: spacing.md },
});
