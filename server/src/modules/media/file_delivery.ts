import { promisify } from 'node:util';
import type { Response } from 'express';
import { ApiError } from '../../http/api_error.ts';

interface FileHeaders {
  contentType: string;
  cacheControl: string;
}

/** Sends the file at `path`, or the part that the Range header names. */
export async function deliverFile(
  response: Response,
  path: string,
  { contentType, cacheControl }: FileHeaders,
): Promise<void> {
  const headers = {
    'Content-Type': contentType,
    'Cache-Control': cacheControl,
    'Cross-Origin-Resource-Policy': 'cross-origin',
  };
  const sendFile = promisify<string, object>(response.sendFile.bind(response));
  try {
    await sendFile(path, { headers, dotfiles: 'allow' });
  } catch (error) {
    const { code, status } = error as { code?: string; status?: number };
    // A player that seeks drops its connection.
    if (response.headersSent || code === 'ECONNABORTED') return;
    response.setHeader('Cache-Control', 'no-store');
    if (status === 404) throw new ApiError('not_found', 'The requested variant has no file');
    if (status === 416) throw new ApiError('range_not_satisfiable', 'The Range header lies outside the file');
    throw error;
  }
}
