import { randomUUID } from 'node:crypto';

/** Every flow shares one feed, so a flow finds its own posts by a word that no other has. */
export function createUniqueWord() {
  return randomUUID().slice(0, 8);
}

export function saveEntry(account, fields) {
  return account.saveRecord('diary-entries', {
    rating: 5,
    cookedOn: '2027-01-12',
    isPublic: true,
    ...fields,
  });
}

/** Resolves once the server has answered the search. */
export async function searchFeed(phone, query) {
  await phone.pressTab('Feed');
  await Promise.all([
    phone.page.waitForResponse(
      response => new URL(response.url()).searchParams.get('q') === query,
    ),
    phone.fillField('Search dishes and reviews', query),
  ]);
}
