.video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  pointer-events: none;
}

.mirrored {
  transform: scaleX(-1);
}

/* Filling a wide window with a phone's upright picture would show only a strip of it. */
@media (orientation: landscape) {
  .remote {
    object-fit: contain;
  }
}
