// Filled by the web build: see signInWords.js.
export default {};
