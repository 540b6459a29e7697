/* A field's frame draws its focus ring, and a native input has no outline of its own. */
input,
textarea {
  outline: none;
}
