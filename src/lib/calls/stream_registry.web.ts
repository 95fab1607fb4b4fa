/** The streams of the current call by id, because the store holds only their keys. */
export const streamByKey = new Map<string, MediaStream>();
