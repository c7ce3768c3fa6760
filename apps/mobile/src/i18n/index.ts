export { defineTexts, type TextKey, type TextValues, type Translate } from './define-texts';
export { errorCodeText, errorText, fieldErrorText } from './error-texts';
export { currentFormat, useFormat, type DateStyle, type Format } from './format';
export { joined } from './joined';
export { currentLanguage, languageNames, setLanguage, useLanguage } from './language';
export { deviceLanguage, setRegion } from './region';
