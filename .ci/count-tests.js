/** Adds up both runners' reports. A step that failed without a failing test counts as one. */
import { existsSync, readFileSync } from 'node:fs';

const read = (file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});
const { numPassedTests = 0, numFailedTests = 0 } = read('test-results/suites.json');
const { expected = 0, flaky = 0, unexpected = 0 } = read('test-results/journeys.json').stats ?? {};

const failed = Math.max(numFailedTests + unexpected, Number(process.argv[2]));
console.log(`${numPassedTests + expected + flaky} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
