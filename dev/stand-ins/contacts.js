/** The area code 00 is not assigned in Belarus. */
const SAMPLE_CONTACTS = [
  {
    id: '1',
    name: 'Сын',
    phones: [
      { label: 'мобильный', number: '+375 (00) 000-00-01' },
      { label: 'рабочий', number: '8 000 000-00-02' }
    ]
  },
  { id: '2', name: 'Лесничество', phones: [{ label: 'рабочий', number: '+375 00 000-00-03' }] },
  { id: '3', name: 'Дача', phones: [{ label: 'мобильный', number: '+375 00 000-00-04' }] }
];

export function createContactsStandIn({ deviceState }) {
  return {
    async listContacts() {
      const permission = deviceState.get('permission.contacts', 'granted');
      if (permission !== 'granted') {
        throw new Error(`permission.contacts must be granted, got ${permission}`);
      }
      return deviceState.get('contacts', SAMPLE_CONTACTS);
    }
  };
}
