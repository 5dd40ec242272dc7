import { parsePhoneNumber, removePhoneSeparators } from 'helpers/sms/parse-phone-number';
import { normalizeSearchText } from 'helpers/text/normalize-search-text';

const MIN_COMPLETED_DIGIT_COUNT = 4;

/** A contact may be stored under a local or short number, which only the user's network can judge. */
const STORED_NUMBER_PATTERN = /^(?!\+?(?:375|80)\d{6})\+?\d{3,15}$/;

function readStoredNumber(text) {
  return parsePhoneNumber(text).phoneNumber ?? STORED_NUMBER_PATTERN.exec(removePhoneSeparators(text))?.[0];
}

/** Android lists a number once for each account and messenger that stores it. */
function listDistinctPhones(phones) {
  return phones
    .map(phone => ({ ...phone, phoneNumber: readStoredNumber(phone.number) }))
    .filter(
      ({ phoneNumber }, index, parsedPhones) =>
        phoneNumber && index === parsedPhones.findIndex(phone => phone.phoneNumber === phoneNumber)
    );
}

/** Returns the `contacts` that have a usable number, sorted by name. Each of their `phones` gains its `phoneNumber`. */
export function createRecipients(contacts, language) {
  const collator = new Intl.Collator(language);
  return contacts
    .map(({ id, name, phones }) => ({
      id,
      name: name || phones[0]?.number,
      searchName: normalizeSearchText(name),
      phones: listDistinctPhones(phones)
    }))
    .filter(recipient => recipient.phones.length > 0)
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Matches the words of `query`, in any order, against names, and its digits against numbers. */
export function searchRecipients(recipients, query) {
  const words = normalizeSearchText(query).split(' ');
  const digits = removePhoneSeparators(query);
  const internationalDigits = digits.replace(/^(?:\+?80?|0)(?=\d)/, '+375');
  const matchesNumber = ({ phoneNumber }) =>
    phoneNumber.includes(digits) || phoneNumber.startsWith(internationalDigits);
  return recipients.filter(
    ({ searchName, phones }) => words.every(word => searchName.includes(word)) || phones.some(matchesNumber)
  );
}

/** Returns the one number of `recipients` that ends in `query`, a number typed without its area code, or null. */
export function completePhoneNumber(recipients, query) {
  const digits = removePhoneSeparators(query);
  const phoneNumbers = recipients.flatMap(({ phones }) => phones.map(phone => phone.phoneNumber));
  const completions = new Set(phoneNumbers.filter(phoneNumber => phoneNumber.endsWith(digits)));
  return digits.length >= MIN_COMPLETED_DIGIT_COUNT && completions.size === 1 ? [...completions][0] : null;
}
