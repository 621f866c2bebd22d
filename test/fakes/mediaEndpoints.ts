const ATTACHMENT_PATH = /^\/diary-entries\/(.+)\/photo$/;

/** Adds the media and attachment endpoints to a FakeServer. A test may replace `answerUpload`. */
export function addMediaEndpoints(server) {
  const media = {
    uploads: [],
    downloads: [],
    acceptUpload: () => [201, { key: 'uploaded-key' }],
    answerUpload: _request => media.acceptUpload(),
  };
  server.mock.onPost('/media').reply(request => {
    media.uploads.push(request);
    return media.answerUpload(request);
  });
  server.mock.onGet(/^\/media\//).reply(({ url, params }) => {
    media.downloads.push(`${url}?size=${params.size}`);
    return [200, 'image'];
  });
  server.mock.onPut(ATTACHMENT_PATH).reply(({ url, data }) => {
    const entry = server
      .getRecords('diary-entries')
      .find(({ id }) => id === url.match(ATTACHMENT_PATH)[1]);
    server.saveRecord('diary-entries', {
      ...entry,
      photoKey: JSON.parse(data).photoKey,
      // FakeServer stores only a newer version.
      updatedAt: new Date(Date.parse(entry.updatedAt) + 1).toISOString(),
    });
    return [204];
  });
  return media;
}
