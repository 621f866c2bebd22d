import { Account } from '../../e2e/support/Account';

/** Returns one of the dish pictures that `seed_demo` drew, as a file to upload. */
export async function downloadDemoPhoto(request) {
  const account = new Account(request, JSON.parse(process.env.DEMO_SESSION));
  const { photoKey } = (await account.getRecords('diary-entries')).find(
    entry => entry.photoKey && entry.dishName === '돼지고기 김치찌개',
  );
  const response = await request.get(`/api/media/${photoKey}`, {
    headers: { Authorization: `Bearer ${account.session.token}` },
  });
  const buffer = await response.body();
  return { name: 'dish.jpg', mimeType: 'image/jpeg', buffer };
}
