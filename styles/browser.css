/* A covered screen keeps its layout. With none, a list loses its place and draws every row, since
   each then measures zero. Icons are hidden from readers too, and are told apart by their dir. */
#root div[aria-hidden='true']:not([dir]) {
  display: flex !important;
  visibility: hidden;
}

/* Out of the flow, so that a keystroke lays out the text box alone and not the whole form. */
#root input:not([type='date']) {
  position: absolute;
  width: 100%;
  height: 100%;
  contain: strict;
}

/* react-native-web drops a press that selects text, as a quick second click on a label does. */
button,
[role='switch'],
[role='radio'],
[role='tab'] {
  -webkit-user-select: none;
  user-select: none;
}
