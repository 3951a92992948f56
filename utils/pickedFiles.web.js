/** A browser makes no copy on the disk. */
export function forgetPickedFile() {}

export function forgetPickedFiles() {}
