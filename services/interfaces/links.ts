export interface LinkService {}
