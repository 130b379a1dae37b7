/* Otherwise the browser takes a touch on the handle for a scroll. */
[data-testid='drag-handle'] {
  touch-action: none !important;
}

/* react-native-web ignores the wheels' snapToInterval. */
[role='slider'] > div {
  scroll-snap-type: y mandatory;
}
[role='slider'] [tabindex='-1'] {
  scroll-snap-align: center;
}

/* react-native-web ignores thumbColor while a switch is on. */
[role='switch'] div:has(+ input:checked) {
  background-color: white !important;
}

input,
textarea {
  outline: none;
}

dialog {
  width: 240px;
  padding: 4px 24px 12px;
  border: 0;
  border-radius: 16px;
  font-family: system-ui, sans-serif;
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}
dialog form {
  text-align: right;
}
dialog button {
  padding: 12px;
  border: 0;
  background: none;
  font: inherit;
  font-weight: 700;
}
