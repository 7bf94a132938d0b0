/** A contact from the phone or an online account. An absent name part is an empty string. */
export interface AddressBookContact {
  id: string;
  givenName: string;
  familyName: string;
  displayName: string;
  /** The names of the user's own contact groups. */
  groups: readonly string[];
}
