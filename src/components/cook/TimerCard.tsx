import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCookTimerActions, useRemainingMs } from '../../hooks/useCookTimers';
import { createStyles, radius, sizes, spacing } from '../../theme';
import {
  formatRemainingTime,
  formatTimerName,
  type TimerClock,
  type TimerPreset,
} from '../../utils/cookTimers';
import { Button } from '../forms/Button';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A time with an hours field fits a narrow phone only in the smaller type. */
const MAX_LARGE_TIME_MS = 3_599_000;
const ICON_BY_COMMAND = {
  start: 'play',
  pause: 'pause',
  resume: 'play',
  dismiss: 'check',
} as const;

interface TimerCardProps {
  preset: TimerPreset;
  /** Undefined until the timer is started. */
  clock: TimerClock | undefined;
}

function selectCommand(
  clock: TimerClock | undefined,
  remainingMs: number,
): keyof typeof ICON_BY_COMMAND {
  if (!clock) {
    return 'start';
  }
  if (remainingMs === 0) {
    return 'dismiss';
  }
  return clock.state === 'running' ? 'pause' : 'resume';
}

export function TimerCard({ preset, clock }: TimerCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { startTimer, toggleTimer, extendTimer, removeTimer } =
    useCookTimerActions();
  const remainingMs = useRemainingMs(
    clock ?? { state: 'paused', remainingMs: preset.durationMs },
  );
  const isFinished = remainingMs === 0;
  const command = selectCommand(clock, remainingMs);
  const runCommand = {
    start: () => startTimer(preset),
    pause: () => toggleTimer(preset.id),
    resume: () => toggleTimer(preset.id),
    dismiss: () => removeTimer(preset.id),
  }[command];

  return (
    <Card style={[styles.card, isFinished && styles.finishedCard]}>
      <View style={styles.main}>
        <Illustration name={isFinished ? 'alarmClock' : 'timer'} size={44} />
        <View accessible role="timer" style={layoutStyles.fill}>
          <Text
            variant="display"
            color={isFinished ? 'primaryText' : 'text'}
            maxFontSizeMultiplier={1}
            style={[
              styles.time,
              remainingMs <= MAX_LARGE_TIME_MS && styles.largeTime,
            ]}>
            {formatRemainingTime(remainingMs)}
          </Text>
          <Text
            variant="secondary"
            color={isFinished ? 'primaryText' : 'textSecondary'}>
            {isFinished ? t('cook.timer.finished') : preset.durationText}
          </Text>
        </View>
        <Touchable
          aria-label={t(`cook.timer.${command}`, {
            name: formatTimerName(preset, t),
          })}
          onPress={runCommand}
          style={[styles.command, command === 'pause' && styles.pauseCommand]}>
          <Icon
            name={ICON_BY_COMMAND[command]}
            size={26}
            color={command === 'pause' ? 'primaryText' : 'onPrimary'}
          />
        </Touchable>
      </View>
      {clock && (
        <View style={layoutStyles.row}>
          <Button
            variant={isFinished ? 'surface' : 'secondary'}
            size="small"
            label={t('cook.timer.addMinute')}
            onPress={() => extendTimer(preset.id)}
            style={layoutStyles.fill}
          />
          {!isFinished && (
            <Button
              variant="secondary"
              size="small"
              label={t('cook.timer.reset')}
              onPress={() => removeTimer(preset.id)}
              style={layoutStyles.fill}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  finishedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  main: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { lineHeight: 40, fontVariant: ['tabular-nums'] },
  largeTime: { fontSize: 34 },
  command: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  pauseCommand: { backgroundColor: colors.primaryContainer },
}));
