import { type FileHandle, open } from "node:fs/promises";
import { promisify } from "node:util";
import { inflate } from "node:zlib";
import { PbfReader } from "pbf";
import { InputError, statInput } from "../../core/inputError";
import { type OsmHeader, type OsmVisitor, readHeaderBlock, visitDataBlock } from "./osmBlock";

// The format and its limits: https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_FRAME_BYTES = 64 * 2 ** 10;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

async function readBytes(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  if (bytesRead < length) throw new InputError("the file is cut short: download it again");
  return buffer;
}

function unpack(blob: Buffer): Uint8Array | Promise<Uint8Array> {
  const pbf = new PbfReader(blob);
  for (let field; (field = pbf.nextField());) {
    if (field === 1) return pbf.readBytes();
    if (field === 3) {
      return promisify(inflate)(pbf.readBytes(), {
        maxOutputLength: MAX_BLOCK_BYTES,
        chunkSize: 2 ** 18,
      });
    }
  }
  throw new Error("only zlib compression is supported");
}

async function readBlock(
  file: FileHandle,
  position: number,
  expectedType: string,
): Promise<{ block: Uint8Array; next: number }> {
  const frameBytes = (await readBytes(file, position, 4)).readUInt32BE();
  if (frameBytes > MAX_FRAME_BYTES) throw new Error(`no ${expectedType} block`);
  const frame = new PbfReader(await readBytes(file, position + 4, frameBytes));
  let type = "";
  let blobBytes = 0;
  for (let field; (field = frame.nextField());) {
    if (field === 1) type = frame.readString();
    if (field === 3) blobBytes = frame.readVarint();
  }
  // The format lets a reader skip other types, but no checksum guards this one word from damage.
  if (type !== expectedType || blobBytes > MAX_BLOCK_BYTES)
    throw new Error(`no ${expectedType} block`);
  const start = position + 4 + frameBytes;
  return { block: await unpack(await readBytes(file, start, blobBytes)), next: start + blobBytes };
}

function checkedHeader(block: Uint8Array): OsmHeader {
  const header = readHeaderBlock(block);
  const unknown = header.requiredFeatures.find((feature) => !KNOWN_FEATURES.includes(feature));
  if (unknown) throw new InputError(`this is not an ordinary extract: it has ${unknown}`);
  return header;
}

/** Reads an `.osm.pbf` file once through, holding one block at a time. */
export async function visitOsmFile(
  path: string,
  visitor: OsmVisitor,
  onRead?: (bytes: number, total: number) => void,
): Promise<OsmHeader> {
  const { size } = await statInput(path);
  const file = await open(path);
  let position = 0;
  try {
    const first = await readBlock(file, position, "OSMHeader");
    const header = checkedHeader(first.block);
    for (position = first.next; position < size;) {
      const { block, next } = await readBlock(file, position, "OSMData");
      visitDataBlock(block, visitor);
      position = next;
      onRead?.(position, size);
    }
    return header;
  } catch (error) {
    if (error instanceof InputError) throw error;
    const fault = position
      ? `the file is damaged at byte ${position}`
      : "this is not an .osm.pbf file that can be read";
    throw new InputError(`${fault} (${(error as Error).message})`, { cause: error });
  } finally {
    await file.close();
  }
}
