type PreviewSwitch =
  'deny-camera' | 'low-storage' | 'fail-writes' | 'no-share-target' | 'in-memory';

/** Switches are read from the URL fragment, such as `#low-storage,deny-camera`, on each use. */
export function isSwitchOn(name: PreviewSwitch): boolean {
  return location.hash.slice(1).split(',').includes(name);
}

export function throwIfSwitchOn(name: PreviewSwitch): void {
  if (isSwitchOn(name)) throw new Error(`Simulated failure: the ${name} switch is on`);
}
