// Hermes lacks crypto.getRandomValues, which uuid needs, and Intl.PluralRules, which i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';
