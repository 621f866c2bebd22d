module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['SOKURI_API_URL'], quiet: true },
    ],
    'react-native-worklets/plugin',
  ],
};
