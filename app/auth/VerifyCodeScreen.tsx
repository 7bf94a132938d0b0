export function VerifyCodeScreen(): null {
  return null; // SKELETON
}
