import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export async function fetchFeedback(
  http: HttpClient,
): Promise<Schemas['Feedback'][]> {
  return (await http.get('/feedback')).data;
}

export async function sendFeedback(
  http: HttpClient,
  request: Schemas['FeedbackRequest'],
): Promise<void> {
  await http.post('/feedback', request);
}
