import type { HttpClient } from './httpClient';
import type { Cursor } from './paging';
import type { Recipe, Schemas } from './types';

export type Author = Schemas['Author'];
export type Post = Schemas['Post'];
export type PostPage = Schemas['PostPage'];
export type ReportReason = Schemas['ReasonEnum'];
export type SharedRecipe = Schemas['SharedRecipe'];

export async function fetchFeed(
  http: HttpClient,
  query: string,
  cursor: Cursor,
): Promise<PostPage> {
  return (await http.get('/feed', { params: { q: query, cursor } })).data;
}

export async function fetchReviews(
  http: HttpClient,
  recipeId: string,
  cursor: Cursor,
): Promise<PostPage> {
  const path = `/recipes/${recipeId}/reviews`;
  return (await http.get(path, { params: { cursor } })).data;
}

export async function fetchLikedPosts(
  http: HttpClient,
  cursor: Cursor,
): Promise<PostPage> {
  return (await http.get('/me/likes', { params: { cursor } })).data;
}

export async function fetchLikedPostCount(
  http: HttpClient,
): Promise<Schemas['LikedPostCount']> {
  return (await http.get('/me/likes/count')).data;
}

export async function sendLike(
  http: HttpClient,
  entryId: string,
  isLiked: boolean,
): Promise<Schemas['LikeState']> {
  const path = `/entries/${entryId}/like`;
  return (await (isLiked ? http.post(path) : http.delete(path))).data;
}

export async function sendReport(
  http: HttpClient,
  entryId: string,
  report: Schemas['ReportRequest'],
): Promise<void> {
  await http.post(`/entries/${entryId}/report`, report);
}

export async function fetchSharedRecipe(
  http: HttpClient,
  entryId: string,
): Promise<SharedRecipe> {
  return (await http.get(`/entries/${entryId}/recipe`)).data;
}

export async function copySharedRecipe(
  http: HttpClient,
  entryId: string,
): Promise<Recipe> {
  return (await http.post(`/entries/${entryId}/recipe/copy`)).data;
}

export async function fetchBlockedAuthors(
  http: HttpClient,
  cursor: Cursor,
): Promise<Schemas['AuthorPage']> {
  return (await http.get('/me/blocks', { params: { cursor } })).data;
}

export async function blockAuthor(
  http: HttpClient,
  authorId: string,
): Promise<void> {
  await http.put(`/me/blocks/${authorId}`);
}

export async function unblockAuthor(
  http: HttpClient,
  authorId: string,
): Promise<void> {
  await http.delete(`/me/blocks/${authorId}`);
}
