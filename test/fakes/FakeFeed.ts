import { createRecordId } from '../../src/sync/recordIds';
import { FakeServer } from './FakeServer';

const PAGE_SIZE = 2;

export function buildPost(overrides = {}) {
  return {
    id: createRecordId(),
    author: { id: 'author-1', displayName: 'Slow Kitchen' },
    publishedAt: new Date().toISOString(),
    dishName: '닭볶음탕',
    photoKey: null,
    rating: 5,
    note: '',
    recipe: null,
    isLiked: false,
    likeCount: 0,
    ...overrides,
  };
}

/** A FakeServer whose feed and reviews both list `posts`, two a page. */
export class FakeFeed extends FakeServer {
  isFeedReachable = true;

  constructor(
    public posts = [],
    records = {},
  ) {
    super(records);
    const replyWithPage = ({ params }) =>
      this.isFeedReachable ? [200, this.getPage(params)] : [502];
    this.mock.onGet('/feed').reply(replyWithPage);
    this.mock.onGet(/^\/recipes\/.+\/reviews$/).reply(replyWithPage);
  }

  private getPage({ q = '', cursor }) {
    const matches = this.posts.filter(post => post.dishName.includes(q));
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      results: matches.slice(Number(cursor), endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  }
}
