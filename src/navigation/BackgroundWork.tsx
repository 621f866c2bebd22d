import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useLexicon } from '../hooks/useLexicon';
import { useNotificationWork } from '../hooks/useNotificationWork';
import { usePhotoWork } from '../hooks/usePhotoWork';
import { useSessionUpkeep } from '../hooks/useSessionUpkeep';

/** Runs while a user is signed in. It is rendered beside the tabs, so that its hooks can navigate. */
export function BackgroundWork(): null {
  useSessionUpkeep();
  useBackgroundSync();
  useLexicon();
  usePhotoWork();
  useNotificationWork();
  return null;
}
