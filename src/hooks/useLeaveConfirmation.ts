import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before a changed form is left, by any back action. Spread `dialogProps` on a ConfirmDialog, and call
 * `allowLeaving` after saving.
 */
export function useLeaveConfirmation(hasChanges: boolean) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({ data }) =>
    isLeavingAllowed.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    dialogProps: {
      isVisible: blockedAction !== null,
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      onCancel: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      },
    },
  };
}
