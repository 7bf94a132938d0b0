export interface Entitlements {}
