import { formatCases } from './format-cases';

formatCases();
