/* A state's simulated input would leave a focus ring, which a phone lacks. */

:focus {
  outline: none;
}
