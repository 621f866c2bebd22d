function validateReleaseApiUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `A release bundle requires an https address in SOKURI_API_URL, but its value is "${apiUrl}". ` +
        'Set it in the environment or in .env; see docs/phones.md.',
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    validateReleaseApiUrl(process.env.SOKURI_API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'module:react-native-dotenv',
        { allowlist: ['SOKURI_API_URL'], quiet: true },
      ],
      'react-native-worklets/plugin',
    ],
  };
};
