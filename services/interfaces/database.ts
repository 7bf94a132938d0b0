export interface DatabaseService {}
