import { yupResolver } from '@hookform/resolvers/yup';
import React from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { Button } from '../../components/forms/Button';
import { Chip } from '../../components/forms/Chip';
import { FormTextField } from '../../components/forms/FormTextField';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { Text } from '../../components/ui/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSendFeedback } from '../../hooks/useFeedback';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useToast } from '../../hooks/useToast';
import type { MainScreenProps } from '../../navigation/types';
import { limits } from '../../services/limits';
import type { Schemas } from '../../services/types';
import { createTextSchema } from '../../utils/textSchema';

const CATEGORIES: Schemas['FeedbackCategoryEnum'][] = [
  'idea',
  'import',
  'bug',
  'other',
];

export function FeedbackScreen({ navigation }: MainScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const sendFeedback = useSendFeedback();
  const schema = object({
    category: string().oneOf(CATEGORIES).required(),
    text: createTextSchema(t, limits.FeedbackRequest.text.maxLength)
      .trim()
      .required(t('profile.feedback.textRequired')),
  });
  const { control, formState, handleSubmit } = useForm<
    Schemas['FeedbackRequest']
  >({
    defaultValues: { category: 'idea', text: '' },
    resolver: yupResolver(schema),
  });
  const category = useController({ control, name: 'category' }).field;
  const { allowLeaving, dialogProps } = useLeaveConfirmation(
    Boolean(formState.dirtyFields.text),
  );

  const submitFeedback = handleSubmit(request =>
    sendFeedback.mutate(request, {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
        showToast({ message: t('profile.feedback.sent') });
      },
    }),
  );

  return (
    <Screen>
      <StackHeader leading="close" title={t('profile.feedback.send')} />
      <ScrollBody>
        <Text role="heading" variant="heading">
          {t('profile.feedback.prompt')}
        </Text>
        <View role="radiogroup" style={layoutStyles.wrappingRow}>
          {CATEGORIES.map(value => (
            <Chip
              key={value}
              label={t(`profile.feedback.categories.${value}`)}
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </View>
        <FormTextField
          control={control}
          name="text"
          multiline
          height={180}
          label={t('profile.feedback.text')}
          placeholder={t('profile.feedback.placeholder')}
          error={
            sendFeedback.error ? getErrorMessage(sendFeedback.error) : undefined
          }
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t('profile.feedback.submit')}
          isLoading={sendFeedback.isPending}
          onPress={submitFeedback}
          style={layoutStyles.fill}
        />
      </Footer>
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
