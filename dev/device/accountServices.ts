import type { AccountServices } from '../../src/device/types/account';

export const browserAccountServices: AccountServices = {
  openId: {
    /** The preview cannot receive the phone's redirect URL, so the developer supplies the token. */
    async requestIdToken({ issuer, nonce }) {
      // eslint-disable-next-line no-alert
      const idToken = window.prompt(
        `ID token from ${issuer} with nonce ${nonce}`,
      );
      if (!idToken) {
        throw new Error('The authorization request was cancelled.');
      }
      return idToken;
    },
  },
  downloads: {
    async shareDownload({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        throw new Error(
          `Downloading ${fileName} failed with status=${response.status}.`,
        );
      }
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = fileName;
      link.click();
    },
  },
};
