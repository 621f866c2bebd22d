import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export function createEmailAddress() {
  return `cook-${randomUUID().slice(0, 8)}@example.com`;
}

/** Reads the code that the development mail backend wrote for `email`. */
export async function readSignInCode(email) {
  const body = await readFile(
    `server/.data/mail/${encodeURIComponent(email)}.txt`,
    'utf8',
  );
  return body.match(/\d{6}/)[0];
}

/** A user of the real server, for arranging and checking data without the app. */
export class Account {
  constructor(
    private request,
    public session,
  ) {}

  static async signIn(request, email = createEmailAddress()) {
    await expect(
      await request.post('/api/auth/code', { data: { email } }),
    ).toBeOK();
    const response = await request.post('/api/auth/verify', {
      data: { email, code: await readSignInCode(email) },
    });
    await expect(response).toBeOK();
    return new Account(request, await response.json());
  }

  async callApi(method, path, options = {}) {
    const headers = { Authorization: `Bearer ${this.session.token}` };
    const response = await this.request.fetch(`/api${path}`, {
      method,
      headers,
      ...options,
    });
    await expect(response).toBeOK();
    const body = await response.text();
    return body ? JSON.parse(body) : undefined;
  }

  /** Returns the stored record. */
  async saveRecord(entity, fields) {
    const record = {
      id: randomUUID(),
      updatedAt: new Date().toISOString(),
      ...fields,
    };
    const { records, rejections } = await this.callApi(
      'PUT',
      `/sync/${entity}`,
      { data: { records: [record], deletions: [] } },
    );
    expect(rejections).toEqual([]);
    return records[0];
  }

  saveRecipe(fields = {}) {
    return this.saveRecord('recipes', {
      title: '돼지고기 김치찌개',
      servings: 2,
      ingredients: [
        { name: '돼지고기', amount: 200, unit: 'g' },
        { name: '신김치', amount: 300, unit: 'g' },
        { name: '양파', amount: 0.5, unit: '개' },
        { name: '두부', amount: 1, unit: '모' },
        { name: '고추장', amount: 1, unit: '큰술', group: '양념' },
        { name: '소금', unit: '약간', group: '양념' },
      ],
      steps: [
        '돼지고기와 김치를 볶아요.',
        '물을 붓고 고추장을 풀어 15분 끓여요.',
        '양파와 두부를 넣고 소금으로 간해요.',
      ],
      ...fields,
    });
  }

  async getRecords(entity) {
    return (await this.callApi('GET', `/sync/${entity}`)).records;
  }
}
