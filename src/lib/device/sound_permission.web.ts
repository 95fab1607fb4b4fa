/** A browser refuses to play sound until the user has interacted with the page. */
export function canPlaySound(): boolean {
  return navigator.userActivation.hasBeenActive;
}
