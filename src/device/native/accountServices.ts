import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';
import { authorize } from 'react-native-app-auth';
import Share from 'react-native-share';

import type { AccountServices } from '../types/account';

export const nativeAccountServices: AccountServices = {
  openId: {
    async requestIdToken({ issuer, clientId, redirectUrl, nonce }) {
      const { idToken } = await authorize({
        issuer,
        clientId,
        redirectUrl,
        scopes: ['openid', 'email'],
        additionalParameters: { nonce },
      });
      return idToken;
    },
  },
  downloads: {
    async shareDownload({ url, headers, fileName }) {
      // The receiving app may read the file after the sheet closes, so the system deletes it with its other caches.
      const toFile = `${CachesDirectoryPath}/${fileName}`;
      const { statusCode } = await downloadFile({
        fromUrl: url,
        headers,
        toFile,
      }).promise;
      if (statusCode !== 200) {
        throw new Error(
          `Downloading ${fileName} failed with statusCode=${statusCode}.`,
        );
      }
      await Share.open({ url: `file://${toFile}`, failOnCancel: false });
    },
  },
};
