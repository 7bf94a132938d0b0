export interface PhoneContactsService {}
