/** `Share` is the default export of react-native-share. */
export function createSharingAdapter(Share) {
  return {
    /** Opens the system share sheet. Also resolves when the user dismisses it. */
    async shareText({ title, text }) {
      await Share.open({ title, subject: title, message: text, failOnCancel: false });
    }
  };
}
