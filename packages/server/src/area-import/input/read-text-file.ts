// Reads an operator's text and JSON files.
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { getErrorMessage, InputError } from './input-error.js';

/** Reads UTF-8, with or without a byte order mark. */
export async function readTextFile(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new InputError(
      filePath,
      'the text is not UTF-8. Save the file with the encoding UTF-8 (in Excel: "CSV UTF-8").',
      { cause: error }
    );
  }
}

export async function readJsonFile(filePath: string): Promise<unknown> {
  const text = await readTextFile(filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(filePath, `invalid JSON: ${getErrorMessage(error)}`);
  }
}

export async function readValidatedFile<Content>(
  filePath: string,
  schema: z.ZodType<Content>
): Promise<Content> {
  const result = schema.safeParse(await readJsonFile(filePath));
  if (!result.success) {
    throw new InputError(
      filePath,
      `invalid content\n${z.prettifyError(result.error)}`
    );
  }
  return result.data;
}
