import { Platform } from 'react-native';

// The library's iOS parser drops a blank line that is written `<br />`, and takes a link's address literally.
const forIos = (body: string) =>
  body.replaceAll('<br />', '<br>').replace(/<a href="[^"]*"/g, (link) => link.replaceAll('&amp;', '&'));

/** A body from the server, as the library spells it. A draft's is spelled that way already. */
export const libraryHtml = (body: string) =>
  !body || body.startsWith('<html>') ? body : `<html>${Platform.OS === 'ios' ? forIos(body) : body}</html>`;
