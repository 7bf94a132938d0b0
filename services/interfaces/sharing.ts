export interface SharingService {}
