import alertUrl from '../../assets/alert.wav';

export function playAlert(): void {
  // Browsers reject playback until the user has interacted with the page.
  new Audio(alertUrl).play().catch(() => undefined);
}
