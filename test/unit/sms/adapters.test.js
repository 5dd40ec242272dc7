import { createContactsAdapter } from 'platform/contacts';
import { createSmsAdapter } from 'platform/sms';

describe('SMS adapter', () => {
  it.each([
    ['android', 'sms:+375291234567?body=a%20%26%3F%23%C2%B1%0A'],
    ['ios', 'sms:+375291234567&body=a%20%26%3F%23%C2%B1%0A']
  ])('percent-encodes the body on %s', async (os, expectedUrl) => {
    const Linking = { openURL: jest.fn() };
    await createSmsAdapter({ Linking, os }).openComposer({ phoneNumber: '+375291234567', body: 'a &?#±\n' });
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('rejects a phoneNumber that would add to the URL', async () => {
    const Linking = { openURL: jest.fn() };
    const adapter = createSmsAdapter({ Linking, os: 'android' });
    await expect(adapter.openComposer({ phoneNumber: '112?body=x', body: '' })).rejects.toThrow(RangeError);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('contacts adapter', () => {
  it('names a contact by displayName, then by its name parts, then by its company', async () => {
    const phoneNumbers = [{ label: 'mobile', number: '112' }];
    const getAllWithoutPhotos = async () => [
      { recordID: '1', displayName: 'Display', givenName: 'Given', phoneNumbers },
      { recordID: '2', givenName: 'Given', middleName: '', familyName: 'Family', phoneNumbers },
      { recordID: '3', givenName: '', company: 'Company', phoneNumbers },
      { recordID: '4', displayName: null, givenName: null, company: null, phoneNumbers }
    ];
    expect(await createContactsAdapter({ Contacts: { getAllWithoutPhotos } }).listContacts()).toEqual(
      ['Display', 'Given Family', 'Company', ''].map((name, index) => ({
        id: `${index + 1}`,
        name,
        phones: phoneNumbers
      }))
    );
  });
});
