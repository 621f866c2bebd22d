import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useReportPost } from '../../hooks/useModeration';
import type { ReportReason } from '../../services/feedService';
import { Button } from '../forms/Button';
import { FieldError } from '../forms/FieldError';
import { RadioGroup } from '../forms/RadioGroup';
import { layoutStyles } from '../layout/layoutStyles';
import { Sheet } from '../modals/Sheet';
import { Text } from '../ui/Text';

const REASONS: ReportReason[] = [
  'spam',
  'abuse',
  'inappropriate',
  'rights',
  'other',
];

/** A sent report removes the post from every list, which unmounts this sheet. */
export function ReportSheet({
  entryId,
  onClose,
}: {
  entryId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const { mutate, isPending, error } = useReportPost(entryId);
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('feed.report.title')}
      footer={
        <View style={[layoutStyles.fill, layoutStyles.stack]}>
          <FieldError message={error ? getErrorMessage(error) : undefined} />
          <Button
            label={t('feed.report.send')}
            isDisabled={!selectedReason}
            isLoading={isPending}
            onPress={() => selectedReason && mutate(selectedReason)}
          />
        </View>
      }>
      <Text variant="secondary" color="textSecondary">
        {t('feed.report.message')}
      </Text>
      <RadioGroup
        options={REASONS.map(value => ({
          value,
          label: t(`feed.report.reasons.${value}`),
        }))}
        value={selectedReason}
        onChange={setSelectedReason}
      />
    </Sheet>
  );
}
