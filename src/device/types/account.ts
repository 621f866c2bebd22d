export interface AuthorizationRequest {
  issuer: string;
  clientId: string;
  redirectUrl: string;
  nonce: string;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface AccountServices {
  openId: {
    /** Runs the authorization code flow in the system browser and returns the ID token. Rejects if it is cancelled. */
    requestIdToken(request: AuthorizationRequest): Promise<string>;
  };
  downloads: {
    /** Downloads a file and offers it in the share sheet. Rejects unless the response is 200. */
    shareDownload(download: Download): Promise<void>;
  };
}
