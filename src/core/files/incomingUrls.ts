/** expo-sharing opens "<scheme>://expo-sharing" when another app shares files. */
export function isShareUrl(url: string): boolean {
  return /^[\w.+-]+:\/\/expo-sharing\/?$/.test(url);
}

/** Whether the system opened `url` to hand files over, so that it names no route. */
export function isIncomingFileUrl(url: string): boolean {
  return isShareUrl(url) || /^(content|file):/.test(url);
}
