// Node has these and Hermes does not. Without them, code that needs one fails here as it would on a phone.
delete Intl.PluralRules
delete Intl.RelativeTimeFormat
delete Intl.ListFormat
delete Intl.Segmenter
delete Intl.NumberFormat.prototype.formatToParts
delete Array.prototype.toSorted
delete Object.groupBy
delete Map.groupBy
