/** What a correct password gives. */
export interface FileAccess {
  fileKey: Uint8Array;
  isOwner: boolean;
}
