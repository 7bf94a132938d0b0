import { readEnvironment } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client-id',
};

describe('readEnvironment', () => {
  it('returns every variable', () => {
    Object.assign(process.env, VARIABLES);

    expect(readEnvironment()).toEqual(VARIABLES);
  });

  it.each(Object.keys(VARIABLES))('throws an error that names an empty %s', (name) => {
    Object.assign(process.env, VARIABLES, { [name]: '' });

    expect(readEnvironment).toThrow(name);
  });
});
