import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useImportQueueWork } from '../hooks/useImportQueue';
import { useLexicon } from '../hooks/useLexicon';
import { useNotificationWork } from '../hooks/useNotificationWork';
import { usePhotoWork } from '../hooks/usePhotoWork';
import { useSessionLifecycle } from '../hooks/useSessionLifecycle';
import { useSharedTextImport } from '../hooks/useSharedTextImport';

/** Runs while a user is signed in. It is rendered beside the tabs, so that its hooks can navigate. */
export function BackgroundWork(): null {
  useSessionLifecycle();
  useBackgroundSync();
  useLexicon();
  useImportQueueWork();
  useSharedTextImport();
  usePhotoWork();
  useNotificationWork();
  return null;
}
