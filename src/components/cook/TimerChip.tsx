import React from 'react';
import { useTranslation } from 'react-i18next';

import { useRemainingMs } from '../../hooks/useCookTimers';
import { formatRemainingTime, type CookTimer } from '../../utils/cookTimers';
import { Chip } from '../forms/Chip';
import { Icon } from '../ui/Icon';

interface TimerChipProps {
  timer: CookTimer;
  name: string;
  onPress(): void;
}

/** A timer that belongs to another step or recipe. */
export function TimerChip({ timer, name, onPress }: TimerChipProps) {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(timer.clock);
  const clockIcon = timer.clock.state === 'paused' ? 'pause' : 'timer-outline';
  const status =
    remainingMs === 0
      ? t('cook.timer.finished')
      : formatRemainingTime(remainingMs);
  return (
    <Chip
      label={`${status} · ${name}`}
      leading={
        <Icon
          name={remainingMs === 0 ? 'bell-ring' : clockIcon}
          size={18}
          color="primaryText"
        />
      }
      onPress={onPress}
    />
  );
}
