import React from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import type { Retailer } from '../../services/types';
import { RETAILERS } from '../../utils/retailers';
import { Chip } from '../forms/Chip';
import { ChipRow } from '../forms/ChipRow';

interface RetailerChipsProps {
  value: Retailer;
  onChange(retailer: Retailer): void;
}

/** The preferred retailer is first. */
export function RetailerChips({ value, onChange }: RetailerChipsProps) {
  const { t } = useTranslation();
  const { preferredRetailer } = useProfile();
  return (
    <ChipRow>
      {[...new Set([preferredRetailer, ...RETAILERS])].map(retailer => (
        <Chip
          key={retailer}
          label={t(`common.retailers.${retailer}`)}
          isSelected={retailer === value}
          onPress={() => onChange(retailer)}
        />
      ))}
    </ChipRow>
  );
}
