/**
 * Writes an uncompressed PNG row by row. fast-png's encoder cannot pause, and without a JIT
 * compiler it blocks for over a second on a cut-out. The manipulator compresses the result.
 */
import { Zlib, zlibSync } from 'fflate';
import { forEachRow, type Task } from '../domain/imaging';
import type { ProfiledImage } from './readPixels';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 8;
const COLOUR_TYPE_RGBA = 6;
const FILTER_NONE = Uint8Array.of(0);
const EMPTY = new Uint8Array(0);

/** The profile name, its terminator, and compression method 0. */
const PROFILE_HEADER = new TextEncoder().encode('ICC\0\0');

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) {
    crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  }
  return crc;
});

function computeCrc32(bytes: Uint8Array): number {
  let crc = -1;
  for (let index = 0; index < bytes.length; index++) {
    crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc;
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

function createChunk(type: string, ...fields: Uint8Array[]): Uint8Array {
  const body = concatenateBytes([new TextEncoder().encode(type), ...fields]);
  const dataLength = body.length - type.length;
  return concatenateBytes([encodeUint32(dataLength), body, encodeUint32(computeCrc32(body))]);
}

export function* encodePng(image: ProfiledImage): Task<Uint8Array> {
  const { width, height, data, colourProfile } = image;
  const format = Uint8Array.of(BIT_DEPTH, COLOUR_TYPE_RGBA, 0, 0, 0);
  const parts = [SIGNATURE, createChunk('IHDR', encodeUint32(width), encodeUint32(height), format)];
  if (colourProfile) {
    parts.push(createChunk('iCCP', PROFILE_HEADER, zlibSync(colourProfile)));
  }
  const stream = new Zlib({ level: 0 }, (bytes) => parts.push(createChunk('IDAT', bytes)));
  yield* forEachRow(image, (y) => {
    stream.push(FILTER_NONE);
    stream.push(data.subarray(y * width * 4, (y + 1) * width * 4));
  });
  stream.push(EMPTY, true);
  return concatenateBytes([...parts, createChunk('IEND')]);
}
