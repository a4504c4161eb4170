// Makes Node's globals more like a phone's.

globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

// Hermes cannot be counted on to have these.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
delete Array.prototype.toSorted;
