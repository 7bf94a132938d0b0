export interface KeyValueStorage {}
