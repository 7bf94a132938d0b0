import type { ReactNode } from 'react';

export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  return children; // SKELETON
}
