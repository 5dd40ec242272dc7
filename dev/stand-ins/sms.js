import { createSmsAdapter } from '../../app/platform/sms';

/** The phone's adapter over a composer that parses the `sms:` URL into the device value `smsDraft`. */
export function createSmsStandIn({ deviceState }) {
  async function openURL(url) {
    const { pathname, searchParams } = new URL(url);
    deviceState.set('smsDraft', { url, phoneNumber: pathname, body: searchParams.get('body') });
  }
  return createSmsAdapter({ Linking: { openURL }, os: 'android' });
}
