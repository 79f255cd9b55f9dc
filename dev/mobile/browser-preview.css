/* A phone draws no outline around a focused input: the field's own border shows the focus. */
input:focus,
textarea:focus {
  outline: none;
}
