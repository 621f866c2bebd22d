const getDemoAccount = () => ({
  session: JSON.parse(process.env.DEMO_SESSION),
});

/** Launches the demo account on a new phone whose requests all go to `handleRoute`. */
async function openPhoneWithRoute(openPhone, handleRoute) {
  const phone = await openPhone();
  await phone.page.route('**/api/**', handleRoute);
  await phone.launch(getDemoAccount());
  return phone;
}

async function openSyncedPhone({ openPhone }) {
  const phone = await openPhone(getDemoAccount());
  await phone.getByText('제육볶음').waitFor();
  await phone.page.waitForLoadState('networkidle');
  return phone;
}

/** Each function opens a phone in one condition of account and network. */
export const OPENERS_BY_CONDITION = {
  signedOut: ({ openPhone }) => openPhone(),
  content: openSyncedPhone,
  async empty({ openPhone, createAccount }) {
    const phone = await openPhone(await createAccount());
    await phone.getByRole('tablist').waitFor();
    // Every account shares the feed.
    await phone.page.route(/\/api\/feed(\?|$)/, route =>
      route.fulfill({ json: { results: [], nextCursor: null } }),
    );
    await phone.getByRole('progressbar').waitFor({ state: 'detached' });
    return phone;
  },
  loading: ({ openPhone }) => openPhoneWithRoute(openPhone, () => {}),
  failed: ({ openPhone }) =>
    openPhoneWithRoute(openPhone, route =>
      route.fulfill({ status: 500, json: { code: 'server_error' } }),
    ),
  async offline(fixtures) {
    const phone = await openSyncedPhone(fixtures);
    await phone.setAirplaneMode(true);
    return phone;
  },
};
