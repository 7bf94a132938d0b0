import { z } from 'zod';

const requiredValue = z.string().trim().min(1);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredValue,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredValue,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredValue,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: requiredValue,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: requiredValue,
});

export type Environment = z.infer<typeof environmentSchema>;

/** Returns the production configuration, and throws an error that names each missing variable. */
export function readEnvironment(): Environment {
  // Expo inlines a variable only where its full `process.env` expression appears.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  if (result.success) return result.data;
  const variableNames = result.error.issues.map((issue) => issue.path.join('.'));
  throw new Error(`Missing environment variables: ${variableNames.join(', ')}. See .env.example.`);
}
