/* A field's frame draws its focus ring, and a native input has no outline of its own. */
input,
textarea {
  outline: none;
}

/* As on a phone, a hidden screen keeps its layout, and its list therefore keeps its position. */
#root [aria-hidden='true']:has(main) {
  display: flex !important;
  content-visibility: hidden;
}
