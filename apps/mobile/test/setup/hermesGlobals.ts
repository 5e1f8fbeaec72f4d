/** APIs that Node has and that Hermes cannot be relied on for. */
const UNSUPPORTED_APIS: [object, string[]][] = [
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, propertyNames] of UNSUPPORTED_APIS) {
  for (const propertyName of propertyNames) Reflect.deleteProperty(owner, propertyName);
}
