export { default } from '@spotset/config/eslint.config.js';
