import { customAlphabet } from 'nanoid';

/** Creates a random code of the given length to read aloud or type. It omits 0, O, 1, I and L. */
export const createReadableCode: (length: number) => string = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ');
