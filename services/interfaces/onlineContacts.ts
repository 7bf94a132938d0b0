export interface OnlineContactsService {}
