/* A phone's scroll bars take no room, and a drag selects no text. */
.phone-window {
  user-select: none;
}
.phone-window * {
  scrollbar-width: none;
}
