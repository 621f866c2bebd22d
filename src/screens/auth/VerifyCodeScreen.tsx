import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH, CodeInput } from '../../components/auth/CodeInput';
import { Button } from '../../components/forms/Button';
import { FieldError } from '../../components/forms/FieldError';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { useWindowClass } from '../../components/layout/useWindowClass';
import { Illustration } from '../../components/ui/Illustration';
import { Text } from '../../components/ui/Text';
import { useDevice } from '../../device/DeviceServices';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSendCode, useVerifyCode } from '../../hooks/useSignIn';
import { useToast } from '../../hooks/useToast';
import type { AuthScreenProps } from '../../navigation/types';
import { getErrorCode } from '../../services/errors';
import { spacing } from '../../theme';
import { normalizeText } from '../../utils/text';

const RESEND_DELAY_SECONDS = 30;

function extractCode(text: string): string {
  return normalizeText(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { isShort } = useWindowClass();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode(email);
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');

  const error = sendCode.error ?? verifyCode.error;
  const canResend =
    remainingSeconds === 0 || getErrorCode(verifyCode.error) === 'code_expired';

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    if (nextCode === code) {
      return;
    }
    setCode(nextCode);
    sendCode.reset();
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode.mutate(nextCode);
    }
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await clipboard.readText().catch(() => ''));
    if (pastedCode.length === CODE_LENGTH) {
      changeCode(pastedCode);
    } else {
      showToast({ message: t('auth.nothingToPaste') });
    }
  }

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess() {
        setCode('');
        verifyCode.reset();
        restartCountdown();
        showToast({ message: t('auth.resent') });
      },
    });
  }

  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        {!isShort && <Illustration name="envelope" size={64} />}
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {t('auth.codeTitle')}
          </Text>
          <Text color="textSecondary">{t('auth.codeSent')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </View>
        <CodeInput
          value={code}
          onChangeText={changeCode}
          isInvalid={verifyCode.isError}
        />
        <FieldError message={error ? getErrorMessage(error) : undefined} />
        <View style={styles.actions}>
          <Button
            variant="secondary"
            size="small"
            icon="content-paste"
            label={t('auth.paste')}
            onPress={pasteCode}
          />
          {canResend ? (
            <Button
              variant="text"
              size="small"
              label={t('auth.resend')}
              isLoading={sendCode.isPending}
              onPress={resendCode}
            />
          ) : (
            <Text variant="label" color="textSecondary">
              {t('auth.resendIn', { seconds: remainingSeconds })}
            </Text>
          )}
        </View>
      </ScrollBody>
      <Footer>
        <Button
          label={t('auth.signIn')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
          style={layoutStyles.fill}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
