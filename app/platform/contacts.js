/** Only Android sets `displayName`. */
const getContactName = ({ displayName, givenName, middleName, familyName, company }) =>
  displayName || [givenName, middleName, familyName].filter(Boolean).join(' ') || company || '';

/** The library's `requestPermission` never settles on Android, so callers use the permissions adapter first. */
export function createContactsAdapter({ Contacts }) {
  return {
    /** Resolves to `[{ id, name, phones: [{ label, number }] }]`, unsorted, with numbers as the user stored them. */
    async listContacts() {
      const contacts = await Contacts.getAllWithoutPhotos();
      return contacts.map(contact => ({
        id: contact.recordID,
        name: getContactName(contact),
        phones: contact.phoneNumbers.map(({ label, number }) => ({ label, number }))
      }));
    }
  };
}
