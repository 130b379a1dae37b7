// Removes the APIs that Hermes lacks, so that a test fails where a phone would.
delete Intl.PluralRules;
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Locale;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;
