// Adds up the test runners' own reports. A failed step that ran no tests counts as one failure.
const fs = require('node:fs');

const read = (file) => (fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {});
const { numPassedTests = 0, numFailedTests = 0 } = read('build/jest-results.json');
const { expected = 0, unexpected = 0 } = read('build/browser-results.json').stats ?? {};

const stepFailed = process.argv[2] !== '0';
const failed = Math.max(numFailedTests + unexpected, stepFailed ? 1 : 0);
console.log(`${numPassedTests + expected} passed, ${failed} failed`);
