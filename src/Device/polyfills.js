// Hermes lacks crypto.getRandomValues, TextDecoder and Intl.PluralRules.
import 'react-native-get-random-values';
import 'fast-text-encoding';
import 'intl-pluralrules';
