import axios, { type AxiosInstance } from 'axios';

export type HttpClient = AxiosInstance;

export const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpClient(baseUrl: string): HttpClient {
  return axios.create({
    baseURL: baseUrl.replace(/\/+$/, ''),
    timeout: REQUEST_TIMEOUT_MS,
  });
}
