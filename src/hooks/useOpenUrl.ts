import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceServices';
import { useToast } from './useToast';

/** Returns a function that opens `url` in another app, and shows a toast if none can. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useDevice();
  const showToast = useToast();
  const { t } = useTranslation();
  return url => {
    links
      .openUrl(url)
      .catch(() => showToast({ message: t('errors.openLink') }));
  };
}
