export function SignInScreen(): null {
  return null; // SKELETON
}
