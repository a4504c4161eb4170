import { cleanText } from '../core/fields';

export const SHORT_SMS_BYTES = 90;
export const MAX_SMS_BYTES = 2000;

/** In the Korean encoding that carriers use, ASCII takes one byte and any other character two. */
export const smsBytes = (text: string) =>
  [...cleanText(text)].reduce((bytes, character) => bytes + (character < '\x80' ? 1 : 2), 0);

export const isLongSms = (text: string) => smsBytes(text) > SHORT_SMS_BYTES;
