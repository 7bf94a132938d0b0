/** Adds the sign-in providers, which need Google and Apple accounts, to app.json. */
module.exports = ({ config }) => {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) {
    throw new Error(
      'Missing environment variable: EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID. See .env.example.',
    );
  }
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    ios: { ...config.ios, usesAppleSignIn: true },
    plugins: [
      ...config.plugins,
      'expo-apple-authentication',
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    ],
  };
};
