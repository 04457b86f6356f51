import { crc32 } from "node:zlib";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import { InputError, quote } from "./inputError";

export interface ArchivedFile {
  path: string;
  bytes: number;
  read(): AsyncIterable<Buffer>;
}

const MOST_FILES = 1000;

/** yauzl leaves the checksum to its caller, and damage can inflate to plausible digits. */
async function* readEntry(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  const damaged = `${quote(entry.fileName)} can't be unzipped`;
  let checksum = 0;
  try {
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
  } catch (error) {
    throw new InputError(`${damaged}: ${(error as Error).message}`);
  }
  if (checksum !== entry.crc32) throw new InputError(`${damaged}: its checksum is wrong`);
}

function refuse(cause: unknown): never {
  throw new InputError("this is not a zip file, or it is damaged or cut short", { cause });
}

/** A zip's files, which can be read until it is closed. */
export async function openZip(path: string): Promise<{ files: ArchivedFile[]; close(): void }> {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch((error) => {
    // The system's own errors, such as a missing file, say enough.
    if (error.syscall) throw error;
    return refuse(error);
  });
  if (zip.entryCount > MOST_FILES) {
    zip.close();
    throw new InputError(`the zip is past the limit of ${MOST_FILES.toLocaleString("en")} files`);
  }

  const files: ArchivedFile[] = [];
  try {
    for await (const entry of zip.eachEntry()) {
      const read = (): AsyncIterable<Buffer> => readEntry(zip, entry);
      files.push({ path: entry.fileName, bytes: entry.uncompressedSize, read });
    }
  } catch (error) {
    zip.close();
    refuse(error);
  }
  return { files, close: () => zip.close() };
}
