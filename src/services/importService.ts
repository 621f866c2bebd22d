import type { HttpClient } from './httpClient';
import type { Cursor } from './paging';
import type { ImportJob, Schemas } from './types';

export async function createImport(
  http: HttpClient,
  request: Schemas['CreateImportRequest'],
  signal?: AbortSignal,
): Promise<ImportJob> {
  return (await http.post('/imports', request, { signal })).data;
}

export async function fetchImport(
  http: HttpClient,
  jobId: string,
): Promise<ImportJob> {
  return (await http.get(`/imports/${jobId}`)).data;
}

export async function fetchImports(
  http: HttpClient,
  cursor: Cursor,
): Promise<Schemas['ImportJobPage']> {
  return (await http.get('/imports', { params: { cursor } })).data;
}

export async function retryImport(
  http: HttpClient,
  jobId: string,
): Promise<ImportJob> {
  return (await http.post(`/imports/${jobId}/retry`)).data;
}

export async function dismissImport(
  http: HttpClient,
  jobId: string,
): Promise<void> {
  await http.delete(`/imports/${jobId}`);
}
