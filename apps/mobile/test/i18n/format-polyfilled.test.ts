import '../../src/i18n/intl-polyfills';
import { formatCases } from './format-cases';

formatCases();
