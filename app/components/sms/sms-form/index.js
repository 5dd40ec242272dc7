import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { Button } from 'components/common/button';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { TextField } from 'components/common/text-field';
import { ContactsStatus } from 'components/sms/contacts-status';
import { MessagePreview } from 'components/sms/message-preview';
import { PhoneChoiceSheet } from 'components/sms/phone-choice-sheet';
import { RecipientRow } from 'components/sms/recipient-row';
import { parsePhoneNumber } from 'helpers/sms/parse-phone-number';
import { completePhoneNumber, searchRecipients } from 'helpers/sms/recipients';
import styles from './styles';

const MAX_QUERY_LENGTH = 60;

/** One field both searches `contacts` and takes a typed number. `body` is null while there is no position to send. */
export function SmsForm({
  messageTitle,
  body,
  notices,
  contacts,
  query,
  onQueryChange,
  onRetryContacts,
  onSend,
  onBack
}) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const [chosenRecipient, setChosenRecipient] = useState(null);
  const hasRecipients = contacts.recipients.length > 0;
  const isNumberOnly = !hasRecipients && contacts.status !== 'loading';
  const matches = searchRecipients(contacts.recipients, query);
  // Search results replace a message without notices, so that they stay visible above the keyboard.
  const isMessageShown = Boolean(notices) || query === '' || matches.length === 0;
  const readyStatus = hasRecipients ? 'noMatches' : 'empty';

  function changeQuery(text) {
    onQueryChange(text);
    setError(null);
  }

  function sendMessage(phoneNumber) {
    setChosenRecipient(null);
    if (body) {
      onSend(phoneNumber);
    }
  }

  function chooseRecipient(recipient) {
    Keyboard.dismiss();
    if (recipient.phones.length === 1) {
      sendMessage(recipient.phones[0].phoneNumber);
    } else {
      setChosenRecipient(recipient);
    }
  }

  function submitQuery() {
    const result = parsePhoneNumber(query);
    const phoneNumber = result.phoneNumber ?? completePhoneNumber(matches, query);
    if (phoneNumber) {
      sendMessage(phoneNumber);
    } else if (result.error === 'characters' && matches.length === 1) {
      chooseRecipient(matches[0]);
    } else {
      setError(matches.length > 0 ? 'ambiguous' : result.error);
    }
  }

  return (
    <Screen
      title={t('sms.title')}
      isScrollable={false}
      onBack={onBack}
      tray={<Button icon="message-text-outline" label={t('sms.compose')} disabled={!body} onPress={submitQuery} />}
    >
      <View style={styles.recipientField}>
        <TextField
          label={t(isNumberOnly ? 'sms.numberLabel' : 'sms.recipientLabel')}
          value={query}
          error={error && t(`sms.errors.${error}`)}
          inputMode={isNumberOnly ? 'tel' : 'text'}
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={changeQuery}
          onSubmitEditing={submitQuery}
        />
      </View>
      <FlatList
        data={matches}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <RecipientRow recipient={item} disabled={!body} onPress={() => chooseRecipient(item)} />
        )}
        ListHeaderComponent={
          <>
            {isMessageShown && (
              <Section title={messageTitle} isPadded>
                {notices}
                {body && <MessagePreview body={body} />}
              </Section>
            )}
            {matches.length > 0 && <Section title={t('sms.contacts')} />}
          </>
        }
        ListEmptyComponent={
          <ContactsStatus
            status={contacts.status === 'ready' ? readyStatus : contacts.status}
            onRetry={onRetryContacts}
          />
        }
      />
      {chosenRecipient && (
        <PhoneChoiceSheet
          recipient={chosenRecipient}
          onChoose={sendMessage}
          onDismiss={() => setChosenRecipient(null)}
        />
      )}
    </Screen>
  );
}
