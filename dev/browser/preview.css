/* Makes the browser's controls look as they do on a phone. */

/* A multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web applies `thumbColor` only to a switch that is off. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}
