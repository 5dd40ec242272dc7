export function createSmsAdapter({ Linking, os }) {
  const bodySeparator = os === 'ios' ? '&' : '?';
  return {
    /** Rejects when no app handles `sms:`. `canOpenURL` is not used: Android 11+ answers false without `<queries>`. */
    async openComposer({ phoneNumber, body }) {
      if (!/^\+?\d+$/.test(phoneNumber)) {
        throw new RangeError(`phoneNumber must be digits with an optional leading +, got ${phoneNumber}`);
      }
      await Linking.openURL(`sms:${phoneNumber}${bodySeparator}body=${encodeURIComponent(body)}`);
    }
  };
}
