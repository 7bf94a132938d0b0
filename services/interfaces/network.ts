export interface NetworkService {}
